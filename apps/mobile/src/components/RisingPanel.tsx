import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme/makeStyles';
import { Backdrop } from './Backdrop';

const HANDLE_HEIGHT = 24;
const PAGE_SHOWING = 28;

export interface PanelProps {
  tall: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet's frame on a phone. Only the handle drags it, so any list inside scrolls by itself. */
export function RisingPanel({ tall, onClose, children }: PanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(useWindowDimensions().height);
  const limit = room - insets.top - PAGE_SHOWING - HANDLE_HEIGHT;

  return (
    <GestureHandlerRootView
      style={styles.room}
      onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
    >
      <Backdrop onPress={onClose} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // Attached, it sits in a clipped box that a browser scrolls when focus lands in the rising sheet.
        detached
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        animationConfigs={{ duration: 220 }}
        backgroundComponent={null}
        handleComponent={Handle}
        onClose={() => {
          onClose();
          // The owner may keep it open, to ask about unsaved work.
          sheet.current?.expand();
        }}
      >
        <BottomSheetView>
          <View
            style={[
              styles.body,
              tall ? { height: limit } : { maxHeight: limit },
              { paddingBottom: insets.bottom },
            ]}
          >
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={[styles.body, styles.handle]}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  room: { flex: 1 },
  body: { width: '100%', maxWidth: size.form, alignSelf: 'center', backgroundColor: colors.card },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.strongBorder },
}));
