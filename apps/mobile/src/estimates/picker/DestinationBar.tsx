import { optionName } from '@crm/domain/estimates/warnings';
import { sectionNames } from '@crm/domain/estimates/editing/sections';
import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useIsWide } from '@/theme/useIsWide';
import { useTheme } from '@/theme/useTheme';
import { SectionChooser } from '../editor/components/SectionChooser';
import type { PickerProps } from './picking';
import { Strip } from './Strip';

function Wrapping({ children }: { children: ReactNode }) {
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {children}
    </Row>
  );
}

/** Where the next tap puts its line: which options, whether as an add-on, and in which section. */
export function DestinationBar({ content, to, onChangeDestination }: PickerProps) {
  const [choosingSection, setChoosingSection] = useState(false);
  const { space } = useTheme();
  const options = content.options.map((option, index) => ({
    id: option.id,
    label: optionName(option, index),
  }));
  const names = choosingSection ? sectionNames(content) : [];

  return (
    <View style={{ paddingBottom: space.xs }}>
      <Destinations
        {...{ options, to, onChangeDestination }}
        onChooseSection={() => setChoosingSection(true)}
      />
      <Sheet visible={choosingSection} title="Add to a section" onClose={() => setChoosingSection(false)}>
        <SectionChooser
          names={names}
          autoFocus={names.length === 0}
          value={to.section}
          onChange={(section) => {
            onChangeDestination({ ...to, section });
            setChoosingSection(false);
          }}
        />
      </Sheet>
    </View>
  );
}

interface DestinationsProps extends Pick<PickerProps, 'to' | 'onChangeDestination'> {
  options: { id: string; label: string }[];
  onChooseSection: () => void;
}

// A tap on a tile makes new options, but seldom with new names.
const isSame = (before: DestinationsProps, now: DestinationsProps) =>
  before.to === now.to &&
  before.onChangeDestination === now.onChangeDestination &&
  JSON.stringify(before.options) === JSON.stringify(now.options);

const Destinations = memo(function Destinations({
  options,
  to,
  onChangeDestination,
  onChooseSection,
}: DestinationsProps) {
  const wraps = useIsWide();
  const Frame = wraps ? Wrapping : Strip;
  const isAddOn = to.list === 'addOns';
  const only = options.length === 1 ? options[0] : undefined;
  const targets = [{ id: null, label: 'All options' }, ...options];

  return (
    <Frame>
      {options.length > 1 && (
        <Row role="radiogroup" aria-label="Add to" gap="xs" wrap={wraps} style={{ flexShrink: 1, rowGap: 0 }}>
          <Text variant="caption" color="muted">
            {'Add to '}
          </Text>
          {targets.map(({ id, label }) => (
            <Pill
              key={id}
              role="radio"
              label={label}
              aria-checked={id === to.optionId}
              filled={id === to.optionId}
              onPress={() => onChangeDestination({ ...to, optionId: id })}
            />
          ))}
        </Row>
      )}
      <Pill
        role="checkbox"
        icon={isAddOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
        label="As add-ons"
        aria-checked={isAddOn}
        filled={isAddOn}
        onPress={() => onChangeDestination({ ...to, list: isAddOn ? 'lines' : 'addOns', section: null })}
      />
      {!isAddOn && (
        <Pill
          icon="floor-plan"
          label={to.section ?? 'Room or section'}
          filled={to.section !== null}
          onPress={onChooseSection}
        />
      )}
      {only && !isAddOn && (
        <Pill
          role="checkbox"
          icon={to.optionId ? 'checkbox-marked' : 'checkbox-blank-outline'}
          label="One option only"
          aria-checked={to.optionId !== null}
          filled={to.optionId !== null}
          onPress={() => onChangeDestination({ ...to, optionId: to.optionId ? null : only.id })}
        />
      )}
    </Frame>
  );
}, isSame);
