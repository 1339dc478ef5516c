import type { Dashboard } from '@crm/contract/areas/dashboard';
import { formatDay } from '@crm/domain/calendar';
import { formatMoney } from '@crm/domain/money';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { axisLabel, chartRange } from '../chart-scale';

const HEIGHT = 140;
const AXIS_WIDTH = 44;
const ROOM_FOR_NAME = 32;

export function RevenueChart({ months }: { months: Dashboard['revenue'] }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { top, bottom } = chartRange(months.map(({ total }) => Number(total)));
  const y = (value: number) => 1 + ((top - value) / (top - bottom)) * (HEIGHT - 2);
  const slot = width / months.length;
  const ticks = [top, top / 2, 0];
  const spoken = months
    .map(({ month, total }) => `${formatDay(month, 'MMMM')} ${formatMoney(total)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Revenue by month: ${spoken}`} style={styles.chart}>
      {ticks.map((tick) => (
        <Text
          key={tick}
          variant="caption"
          color="faint"
          allowFontScaling={false}
          style={[styles.tick, { top: y(tick) - 8 }]}
        >
          {axisLabel(tick)}
        </Text>
      ))}
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {ticks.map((tick) => (
            <Line key={tick} x1={0} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
          ))}
          {months.map(({ month, total }, index) => (
            <Rect
              key={month}
              x={slot * (index + 0.2)}
              y={Math.min(y(0), y(Number(total)))}
              width={slot * 0.6}
              height={Math.abs(y(Number(total)) - y(0))}
              rx={4}
              fill={Number(total) < 0 ? colors.danger : colors.accent}
              opacity={index === months.length - 1 ? 1 : 0.55}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.months}>
        {months.map(({ month }) => (
          <Text
            key={month}
            variant="caption"
            color="faint"
            align="center"
            allowFontScaling={false}
            style={styles.month}
          >
            {formatDay(month, 'MMM').slice(0, slot < ROOM_FOR_NAME ? 1 : 3)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chart: { marginTop: space.sm, paddingLeft: AXIS_WIDTH, gap: 6 },
  tick: { position: 'absolute', left: 0 },
  months: { flexDirection: 'row' },
  month: { flex: 1 },
}));
