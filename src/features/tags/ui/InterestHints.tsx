import { StyleSheet } from 'react-native';
import { formatTags } from '@domain/tags';
import { Column, Icon, IconButton, Panel, Row, ThemedText } from '@/shared/ui';
import { dismissHints } from '../model/tagStore';
import { useInterestHints } from '../model/useInterestHints';
import { InterestToggles } from './InterestToggles';

/** Offers the group's near misses of the user's interests, and names interests it never used. */
export function InterestHints({ groupId }: { groupId: string }) {
  const { nearMisses, unusedInterests } = useInterestHints(groupId);
  const hintedTags = [...nearMisses.map(({ tag }) => tag), ...unusedInterests];
  if (hintedTags.length === 0) return null;
  return (
    <Panel testID="interest-hints" style={styles.panel}>
      <Row style={styles.header}>
        <Icon name="bulb-outline" color="accent" />
        <Column fill>
          <ThemedText variant="strong">You might be missing messages</ThemedText>
        </Column>
        <IconButton
          icon="close"
          size={18}
          label="Dismiss suggestions"
          onPress={() => dismissHints(groupId, hintedTags)}
        />
      </Row>
      {unusedInterests.length > 0 && (
        <ThemedText color="muted">{`Nobody has used ${formatTags(unusedInterests)} in this group.`}</ThemedText>
      )}
      {nearMisses.length > 0 && (
        <>
          <ThemedText color="muted">{`Besides ${formatTags(nearMisses.map(({ interest }) => interest))}, people here write:`}</ThemedText>
          <InterestToggles tags={nearMisses} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, paddingTop: 4, paddingBottom: 12 },
  header: { marginRight: -12 },
});
