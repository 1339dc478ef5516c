import { scheduleShapeProblem } from '@crm/domain/estimates/blockers';
import type { Blocker } from '@crm/domain/estimates/blockers';
import type { Milestone } from '@crm/domain/estimates/content';
import {
  matchingPreset,
  presetSchedule,
  schedulePresets,
  withLastAsRemainder,
  withMilestoneAdded,
} from '@crm/domain/estimates/editing/schedule-presets';
import type { Pricing } from '@crm/domain/estimates/pricing';
import { billSchedule, splitEqually } from '@crm/domain/estimates/schedule';
import { limits } from '@crm/domain/limits';
import { ZERO } from '@crm/domain/money';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Pills } from '@/components/Pills';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { newId } from '@/offline/ids';
import { MilestoneCard } from './MilestoneCard';

interface ScheduleEditorProps {
  value: Milestone[];
  onChange: (schedule: Milestone[], typingIn?: string) => void;
  /** Each milestone then shows what it would bill for each of these. */
  options?: { name: string; pricing: Pricing }[];
  /** What is wrong with the schedule for this estimate, beyond its shape. */
  problem?: Pick<Blocker, 'code' | 'message'>;
}

const MENDED_BY_REMAINDER = ['needs_remainder', 'milestones_not_100'];

export function ScheduleEditor({ value, onChange, options = [], problem: given }: ScheduleEditorProps) {
  const problem = scheduleShapeProblem(value) ?? given;
  const billed = options.map(({ name, pricing }) => ({ name, bills: billSchedule(value, pricing) }));

  function choosePreset(label: string) {
    const preset = schedulePresets.find((candidate) => candidate.label === label);
    if (preset) onChange(presetSchedule(preset, newId));
  }

  return (
    <Stack>
      <Pills
        wrap
        label="Schedule presets"
        options={schedulePresets.map(({ label }) => ({ value: label, label }))}
        value={matchingPreset(value)?.label}
        onChange={choosePreset}
      />
      {value.length === 0 && (
        <Text color="muted">With no milestones, the whole total is billed on completion.</Text>
      )}
      {value.map((milestone, index) => (
        <MilestoneCard
          key={milestone.id}
          milestone={milestone}
          position={index + 1}
          isLast={index === value.length - 1}
          amounts={billed.map(({ name, bills }) => ({ name, amount: bills[index]?.total ?? ZERO }))}
          onChange={(patch, field) =>
            onChange(
              value.map((other) => (other === milestone ? { ...other, ...patch } : other)),
              field && `${milestone.id} ${field}`,
            )
          }
          onRemove={() => onChange(value.filter((other) => other !== milestone))}
        />
      ))}
      {problem && (
        <Banner tone="danger" message={problem.message}>
          {MENDED_BY_REMAINDER.includes(problem.code) && (
            <Button
              size="small"
              variant="secondary"
              label="Make the last one the remainder"
              onPress={() => onChange(withLastAsRemainder(value))}
            />
          )}
        </Banner>
      )}
      <Row wrap>
        {value.length < limits.milestones && (
          <Button
            grow
            variant="soft"
            icon="plus"
            label="Add milestone"
            onPress={() => onChange(withMilestoneAdded(value, newId()))}
          />
        )}
        {value.length > 1 && (
          <Button
            grow
            variant="secondary"
            label="Split equally"
            onPress={() => onChange(splitEqually(value))}
          />
        )}
      </Row>
    </Stack>
  );
}
