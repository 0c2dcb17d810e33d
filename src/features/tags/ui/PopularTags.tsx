import type { JoinedGroup } from '@/features/groups';
import { useStackNavigation } from '@/shared/navigation/routes';
import { ActionButton, Panel, ThemedText } from '@/shared/ui';
import { useTagDirectory } from '../model/useTagDirectory';
import { InterestToggles } from './InterestToggles';

const PREVIEW_COUNT = 8;

export function PopularTags({ group }: { group: JoinedGroup }) {
  const groupId = group.id;
  const navigation = useStackNavigation();
  const { tags } = useTagDirectory(groupId);
  if (tags.length === 0) return null;
  return (
    <Panel>
      <ThemedText variant="strong">{`Most used in ${group.name}`}</ThemedText>
      <InterestToggles tags={tags.slice(0, PREVIEW_COUNT)} />
      <ActionButton
        label="Browse all tags"
        kind="outlined"
        onPress={() => navigation.navigate('TagDirectory', { groupId })}
      />
    </Panel>
  );
}
