import type { Mark } from '@crm/domain/estimates/content';
import { markColours, markShapes, markStrokes } from '@crm/domain/estimates/marks';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

interface MarksOverlayProps {
  marks: readonly Mark[] | null | undefined;
  aspect: number | null | undefined;
  /** How the photo beneath fills its frame. */
  fit?: 'cover' | 'contain';
}

const fontFamily = Platform.select({ web: 'system-ui, sans-serif' });

export function MarksOverlay({ marks, aspect, fit = 'cover' }: MarksOverlayProps) {
  if (!marks?.length) return null;
  const { width, height, paths, labels } = markShapes(marks, aspect);
  return (
    <View aria-hidden testID="photo-marks" style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio={fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        {(['edge', 'ink'] as const).map((layer) => (
          <G
            key={layer}
            fill="none"
            stroke={markColours[layer]}
            strokeWidth={markStrokes[layer]}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {paths.map((path, index) => (
              <Path key={index} d={path} />
            ))}
          </G>
        ))}
        {labels.map(({ box: { radius, ...box }, fontSize, lines }, index) => (
          <G key={index}>
            <Rect {...box} rx={radius} fill={markColours.ink} />
            {lines.map(({ text, x, y }) => (
              <SvgText
                key={y}
                {...{ x, y, fontSize, fontFamily }}
                fontWeight="bold"
                textAnchor="middle"
                fill={markColours.edge}
              >
                {text}
              </SvgText>
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
