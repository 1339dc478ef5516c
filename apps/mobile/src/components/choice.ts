import type { IconName } from './Icon';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line; in a pill, a count after the label. */
  detail?: string;
  icon?: IconName;
}
