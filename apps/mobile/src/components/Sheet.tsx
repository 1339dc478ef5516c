import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { useIsWide } from '@/theme/useIsWide';
import { Backdrop } from './Backdrop';
import { ChromeContext, noChrome } from './chrome';
import { IconButton } from './IconButton';
import { KeyboardRoom } from './KeyboardRoom';
import { Layer } from './Layer';
import { Overlays } from './Overlays';
import { PhonePanel } from './PhonePanel';
import type { PanelProps } from './RisingPanel';
import { Row } from './Row';
import { Text } from './Text';

interface SheetProps {
  /** Leave it out to show the sheet for as long as it is rendered. Its children mount when it opens. */
  visible?: boolean;
  title: string;
  /** Called by the close button, the backdrop, a drag down, Escape and Android's back button. */
  onClose: () => void;
  /** Takes all the height there is, instead of its content's. */
  tall?: boolean;
  /** False for a child that scrolls by itself, such as `List`. It then fills a tall sheet, without padding. */
  scroll?: boolean;
  /** Stays above the scrolling part. */
  header?: ReactNode;
  /** Stays below it, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom on a phone, and stands in the middle of a wide screen. */
export function Sheet(props: SheetProps) {
  const { visible = true, title, onClose, scroll = true, tall = !scroll, header, footer, children } = props;
  const styles = useStyles();
  const Panel = useIsWide() ? CentredPanel : PhonePanel;
  if (!visible) return null;

  return (
    <Layer label={title} onClose={onClose}>
      <ChromeContext value={noChrome}>
        <KeyboardRoom>
          <Panel tall={tall} onClose={onClose}>
            <Row style={styles.titleBar}>
              <Text variant="title" role="heading" aria-level={2} numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
            </Row>
            {header ? <View style={styles.header}>{header}</View> : null}
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Panel>
        </KeyboardRoom>
      </ChromeContext>
      <Overlays />
    </Layer>
  );
}

function CentredPanel({ tall, onClose, children }: PanelProps) {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <Backdrop onPress={onClose} />
      <View style={[styles.panel, tall && styles.tallPanel]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  fill: { flex: 1, minWidth: 0 },
  titleBar: { paddingLeft: space.lg, paddingRight: space.sm },
  header: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.sm },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.md },
  footer: {
    padding: space.lg,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  panel: {
    width: 560,
    maxHeight: '100%',
    paddingTop: space.sm,
    overflow: 'hidden',
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  tallPanel: { width: size.form, height: '100%' },
}));
