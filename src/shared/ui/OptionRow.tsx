import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './layout';
import { Panel } from './Panel';
import { ThemedText } from './ThemedText';

interface Props {
  icon: IconName;
  title: string;
  description?: string;
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function OptionRow({ icon, title, description, onPress, trailing, isDestructive }: Props) {
  const color = isDestructive ? 'red' : undefined;
  return (
    <Panel onPress={onPress} style={styles.row}>
      <IconTile name={icon} color={color} />
      <Column fill>
        <ThemedText variant="title" color={color}>
          {title}
        </ThemedText>
        {description !== undefined && (
          <ThemedText variant="caption" color="muted">
            {description}
          </ThemedText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="hint" />)}
    </Panel>
  );
}

export function SectionHeading({ children }: { children: string }) {
  return (
    <ThemedText role="heading" variant="strong" color="muted" style={styles.heading}>
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  heading: { marginTop: 8 },
});
