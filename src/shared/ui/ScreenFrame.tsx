import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { createStyleHook, GUTTER } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const FIELD_ERROR_CLEARANCE = 40;

interface Props extends PropsWithChildren<ScreenHeaderProps> {
  /** The content of a bar at the bottom, which stays above the keyboard. */
  footer?: ReactNode;
}

/** For a screen whose content is a list. The content shrinks when the keyboard opens. */
export function ScreenFrame({ children, footer, ...header }: Props) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={styles.page}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <ScreenHeader {...header} />
        <View style={styles.fill}>{children}</View>
        <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottomInset }]}>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Pads the buttons in a footer. */
export function ActionBar({ children }: PropsWithChildren) {
  return <View style={useStyles().footerContent}>{children}</View>;
}

/** For forms and settings. The focused field scrolls clear of the keyboard and the footer. */
export function ScrollScreen({ children, footer, gap = 10, ...header }: Props & { gap?: number }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.page}>
      <ScreenHeader {...header} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_ERROR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.content, { gap }]}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[Boolean(footer) && styles.footer, { paddingBottom: bottomInset }]}
        >
          {footer && <ActionBar>{footer}</ActionBar>}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 24 },
  footer: { borderTopWidth: 1, borderColor: palette.outline, backgroundColor: palette.panel },
  footerContent: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
}));
