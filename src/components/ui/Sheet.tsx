import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, type Text as NativeText, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/constants/strings/common';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  /** A button beside the title. */
  titleAction?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

const MAX_SHEET_WIDTH = 560;

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={commonStrings.closeSheet}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />;
}

function Handle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useColors().chartNeutral }]} />;
}

/** A bottom sheet that is open while it is mounted. It calls `onClose` when the user dismisses it. */
export function Sheet({ title, message, titleAction, onClose, children }: Props): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<NativeText>(null);
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  useSheetRegistration();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // A widget or a reminder can open another screen while the sheet is open.
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  /** The control that opened the sheet is hidden from screen readers, so it cannot keep their focus. */
  function focusTitle(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  function handleDismiss(): void {
    // The library also reports the closing animation of an unmounted sheet, which must not close its successor.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={focusTitle}
      onDismiss={handleDismiss}
      stackBehavior="push"
      // Leaves horizontal swipes to a month grid or a row of chips.
      activeOffsetY={[-8, 8]}
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      // By default the sheet is one accessibility element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text ref={titleRef} role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && (
                <Text variant="detail" color="secondaryText">
                  {message}
                </Text>
              )}
            </View>
            {titleAction}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 38, height: 4, marginVertical: SPACING.sm, borderRadius: RADIUS.pill },
  content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, gap: SPACING.xs },
});
