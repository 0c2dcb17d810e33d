import type { GroupScreenProps } from '@/features/groups';
import { ScreenFrame, ThemedText } from '@/shared/ui';
import { TagBrowser } from './ui/TagBrowser';

export function TagDirectoryScreen({ group }: GroupScreenProps<'TagDirectory'>) {
  return (
    <ScreenFrame title="Tags" subtitle={group.name}>
      <TagBrowser
        groupId={group.id}
        intro={
          <ThemedText color="muted">
            Tap a tag to follow it in Relevant. The number is how many messages carry it.
          </ThemedText>
        }
      />
    </ScreenFrame>
  );
}
