import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useWorkspace } from '@/offline/workspace';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoPicker } from './usePhotoPicker';

const MIN_TILE = 104;
const GAP = 8;

interface PhotoGridProps {
  keys: readonly string[];
  /** Gets the whole new list after an add or a removal. Left out, the grid only shows. */
  onChange?: (keys: string[]) => void;
  max?: number;
  addLabel?: string;
  /** Instead of opening the viewer. */
  onPressPhoto?: (key: string) => void;
  /** Drawn over a tile: a "Cover" tag, or marks. */
  renderOverlay?: (key: string, index: number) => ReactNode;
  captionOf?: (key: string) => string | null | undefined;
}

export function PhotoGrid(props: PhotoGridProps) {
  const { keys, onChange, max, addLabel = 'Add photos', onPressPhoto, renderOverlay, captionOf } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { pick, busy, error } = usePhotoPicker();
  const [viewing, setViewing] = useState<number | null>(null);
  const [columns, setColumns] = useState(3);
  const refusal = useWorkspace(({ snapshot }) => {
    const upload = snapshot?.outbox.uploads.find(({ key, problem }) => problem && keys.includes(key));
    return upload && `${upload.name}: ${upload.problem?.message}`;
  });

  // The list may change while the picker is open.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  async function add() {
    const added = await pick({ max: max === undefined ? undefined : max - keys.length });
    if (added.length > 0) latest.current.onChange?.([...latest.current.keys, ...added]);
  }

  const cell = [styles.cell, { width: `${100 / columns}%` as const }];
  const problem = error ?? refusal;
  return (
    <Stack gap="sm">
      <View
        style={styles.grid}
        onLayout={({ nativeEvent: { layout } }) =>
          setColumns(Math.max(2, Math.floor(layout.width / (MIN_TILE + GAP))))
        }
      >
        {keys.map((key, index) => (
          <View key={key} style={cell}>
            <Touchable
              aria-label={`Photo ${index + 1}`}
              style={styles.tile}
              onPress={() => (onPressPhoto ? onPressPhoto(key) : setViewing(index))}
            >
              <Photo mediaKey={key} style={styles.photo} />
              {renderOverlay?.(key, index)}
            </Touchable>
            {captionOf?.(key) ? (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {captionOf(key)}
              </Text>
            ) : null}
            {onChange && (
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                style={styles.remove}
                onPress={() => onChange(keys.filter((other) => other !== key))}
              >
                <View style={styles.removeDot}>
                  <Icon name="close" size={16} color="white" />
                </View>
              </Touchable>
            )}
          </View>
        ))}
        {onChange && (max === undefined || keys.length < max) && (
          <View style={cell}>
            <Touchable aria-label={addLabel} disabled={busy} style={[styles.tile, styles.add]} onPress={add}>
              {busy ? (
                <ActivityIndicator aria-hidden color={colors.brandText} />
              ) : (
                <Icon name="camera-plus-outline" size={26} color="brandText" />
              )}
              <Text variant="label" color="brandText" align="center">
                {addLabel}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
      {problem ? <Banner tone="danger" message={problem} /> : null}
      <PhotoViewer keys={keys} index={viewing} captionOf={captionOf} onClose={() => setViewing(null)} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2, gap: space.xs },
  tile: { aspectRatio: 4 / 3, borderRadius: radius.control, overflow: 'hidden' },
  photo: { flex: 1 },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDot: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.tag },
}));
