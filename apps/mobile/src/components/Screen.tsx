import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { ChromeContext } from './chrome';
import { Header, type HeaderProps } from './Header';
import { KeyboardRoom } from './KeyboardRoom';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends HeaderProps {
  /** False for a child that scrolls by itself, such as `List`. It then fills the screen, without padding. */
  scroll?: boolean;
  /** How far the content spreads on a wide screen: 720 for 'form', 1120 for 'page'. */
  width?: 'form' | 'page' | 'full';
  /** Stays above the scrolling part: search, filters or tabs. */
  toolbar?: ReactNode;
  /** Stays below it, and above the keyboard. */
  footer?: ReactNode;
  /** Spans the top of the scrolling part, edge to edge. */
  hero?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** Every route's frame. A tab gets the menu button and avatar from its layout; others get Back. */
export function Screen(props: ScreenProps) {
  const { scroll = true, width = scroll ? 'form' : 'page', toolbar, footer, hero, ...rest } = props;
  const { onRefresh, scrollRef, children, ...header } = rest;
  const { size, space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const chrome = use(ChromeContext);
  const refreshControl = useRefreshControl(onRefresh);
  const column = [styles.column, width !== 'full' && { maxWidth: size[width] }];
  const bottom = chrome.clearance + insets.bottom;
  const clearance = footer ? 0 : bottom;

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <KeyboardRoom>
        <Header {...header} />
        {chrome.strip}
        <ChromeContext value={{ clearance }}>
          {toolbar ? <View style={[column, styles.toolbar]}>{toolbar}</View> : null}
          {scroll ? (
            <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
              {hero}
              <View style={[column, styles.content, { paddingBottom: clearance + space.xl }]}>
                {children}
              </View>
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.footerBar, { paddingBottom: bottom }]}>
              <View style={[column, styles.footer]}>{footer}</View>
            </View>
          ) : null}
        </ChromeContext>
      </KeyboardRoom>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  toolbar: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
  content: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.md },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));
