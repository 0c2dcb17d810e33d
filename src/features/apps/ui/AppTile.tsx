import { StyleSheet } from 'react-native';
import { IconTile, Panel, Pill, Row, ThemedText, type IconName } from '@/shared/ui';

interface Props {
  icon: IconName;
  name: string;
  description: string;
  /** A tile without it is marked as coming soon. */
  onPress?: () => void;
}

export function AppTile({ icon, name, description, onPress }: Props) {
  return (
    <Panel kind={onPress ? 'raised' : 'flat'} onPress={onPress} style={styles.tile}>
      <IconTile name={icon} color={onPress ? 'accent' : 'hint'} />
      <ThemedText variant="title" numberOfLines={2}>
        {name}
      </ThemedText>
      <ThemedText variant="caption" color="muted" numberOfLines={3} style={styles.description}>
        {description}
      </ThemedText>
      {!onPress && (
        <Row>
          <Pill label="Coming soon" />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48%', gap: 6, padding: 12 },
  description: { flexGrow: 1 },
});
