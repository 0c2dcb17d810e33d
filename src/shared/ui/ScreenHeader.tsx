import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../hooks/deviceState';
import { createStyleHook, GUTTER } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { ThemedText } from './ThemedText';

export interface ScreenHeaderProps {
  /** A string, or an element such as the wordmark. */
  title?: ReactNode;
  subtitle?: string;
  actions?: ReactNode;
  /** A root screen has no back button. */
  isRoot?: boolean;
}

export function ScreenHeader({ title, subtitle, actions, isRoot }: ScreenHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top }}>
      <Row gap={0} style={[styles.bar, isRoot && styles.rootBar]}>
        {!isRoot && (
          <IconButton
            icon="chevron-back"
            size={26}
            color="ink"
            label="Back"
            onPress={navigation.goBack}
          />
        )}
        <Column fill>
          {typeof title === 'string' ? (
            <ThemedText role="heading" variant="header" numberOfLines={1}>
              {title}
            </ThemedText>
          ) : (
            title
          )}
          {subtitle !== undefined && (
            <ThemedText variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </ThemedText>
          )}
        </Column>
        {actions}
      </Row>
      {!isOnline && (
        <Row role="status" gap={6} style={styles.offline}>
          <Icon name="cloud-offline-outline" size={14} color="amber" />
          <ThemedText variant="chip" color="amber">
            No connection
          </ThemedText>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { minHeight: 56, paddingLeft: 2, paddingRight: 6 },
  rootBar: { paddingLeft: GUTTER },
  offline: { justifyContent: 'center', padding: 6, backgroundColor: palette.amberTint },
}));
