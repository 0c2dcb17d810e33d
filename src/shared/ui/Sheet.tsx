import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';
import { ThemedText } from './ThemedText';

const MIN_TOP_GAP = 48;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** Opens when mounted. The parent unmounts it in `onClose`. */
export function Sheet({ title, subtitle, onClose, children }: PropsWithChildren<SheetProps>) {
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

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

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
      backdropComponent={SheetBackdrop}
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
            <IconButton icon="close" size={20} label="Close" onPress={onClose} />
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
