import type { EstimateContent, Line, Option } from '@crm/domain/estimates/content';
import { linesOf } from '@crm/domain/estimates/editing/lines';
import type { LineList } from '@crm/domain/estimates/editing/lines';
import { sectionsOf, sectionSubtotal } from '@crm/domain/estimates/editing/sections';
import { formatMoney } from '@crm/domain/money';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { LineRow } from './LineRow';

function holdersByLine(options: readonly Option[]): Map<string, number> {
  const holders = new Map<string, number>();
  options.forEach((option, index) => {
    for (const { id } of linesOf(option)) holders.set(id, (holders.get(id) ?? 0) | (1 << index));
  });
  return holders;
}

interface LineRowsProps {
  content: EstimateContent;
  lines: Line[];
  list: LineList;
  /** Left out, the rows are only to read. */
  onOpen?: (lineId: string) => void;
  onAddToSection?: (section: string) => void;
}

/** Lines under their section headings, each heading with its subtotal. */
export function LineRows({ content, lines, list, onOpen, onAddToSection }: LineRowsProps) {
  const styles = useStyles();
  const holders = holdersByLine(content.options);
  const measureNames = new Map(content.measures.map(({ id, name }) => [id, name]));

  return sectionsOf(lines).map((section) => {
    const { name } = section;
    return (
      <View key={name}>
        {name !== null && (
          <Row gap="none" style={styles.heading}>
            <Text variant="strong" role="heading" aria-level={3} style={styles.name}>
              {name}
            </Text>
            {onAddToSection && (
              <IconButton
                icon="plus"
                color="brandText"
                label={`Add to ${name}`}
                onPress={() => onAddToSection(name)}
              />
            )}
            {list === 'lines' && (
              <Text variant="strong" color="muted" align="right" style={styles.subtotal}>
                {formatMoney(sectionSubtotal(section))}
              </Text>
            )}
          </Row>
        )}
        {section.lines.map((line, index) => (
          <LineRow
            key={line.id}
            line={line}
            isAddOn={list === 'addOns'}
            optionCount={content.options.length}
            holders={holders.get(line.id) ?? 0}
            measureName={measureNames.get(line.measured?.measureId ?? '')}
            divider={index > 0}
            onOpen={onOpen}
          />
        ))}
      </View>
    );
  });
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  heading: { minHeight: size.touch, paddingHorizontal: space.md, backgroundColor: colors.fill },
  name: { flexShrink: 1 },
  subtotal: { flexGrow: 1 },
}));
