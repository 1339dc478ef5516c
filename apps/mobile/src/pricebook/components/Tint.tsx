import type { Gradient } from '@crm/domain/pricebook/look';
import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

export type TintProps = Pick<Gradient, 'from' | 'to'> & ViewProps;

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Tint({ from, to, ...view }: TintProps) {
  return <LinearGradient colors={[from, to]} start={TOP_LEFT} end={BOTTOM_RIGHT} {...view} />;
}
