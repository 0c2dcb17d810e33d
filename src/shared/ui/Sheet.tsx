import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../theme';
import { confirmDiscard } from './ConfirmationHost';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';
import { ThemedText } from './ThemedText';

const MIN_TOP_GAP = 48;
const OPEN_INDEX = 0;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

interface Props extends PropsWithChildren<SheetProps> {
  /** Closing then asks first, and a swipe does not close the sheet. */
  hasEdits?: boolean;
}

/** Opens when mounted. The parent unmounts it in `onClose`. */
export function Sheet({ title, subtitle, hasEdits, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // The modal also reports the dismissal that follows unmounting, when another sheet may be open.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  function requestClose() {
    if (hasEdits) confirmDiscard(onClose);
    else onClose();
  }

  const handleBackPress = useEffectEvent(requestClose);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default merges the whole content into one element for VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + MIN_TOP_GAP}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!hasEdits}
      backdropComponent={
        hasEdits
          ? (props) => (
              <SheetBackdrop {...props} pressBehavior={OPEN_INDEX} onPress={requestClose} />
            )
          : SheetBackdrop
      }
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + 20 }]}
        >
          <Row style={styles.header}>
            <Column fill>
              <ThemedText role="heading" variant="title" numberOfLines={1}>
                {title}
              </ThemedText>
              {subtitle !== undefined && (
                <ThemedText variant="caption" color="muted" numberOfLines={3}>
                  {subtitle}
                </ThemedText>
              )}
            </Column>
            <IconButton icon="close" size={20} label="Close" onPress={requestClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook(() => ({
  content: { gap: 12, paddingHorizontal: 20 },
  header: { marginRight: -12 },
}));
