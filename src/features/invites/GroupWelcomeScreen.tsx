import type { GroupScreenProps } from '@/features/groups';
import { QuietModeOffer } from '@/features/notifications';
import { useProfile } from '@/features/profile';
import { TagBrowser, useTagDirectory } from '@/features/tags';
import { ActionBar, ActionButton, ScreenFrame, ThemedText } from '@/shared/ui';

/** Follows a join, so that one tap on a tag fills the Relevant tab. */
export function GroupWelcomeScreen({ navigation, route, group }: GroupScreenProps<'GroupWelcome'>) {
  const { interests } = useProfile();
  const hasMatches = useTagDirectory(group.id).tags.some(({ tag }) => interests.includes(tag));
  return (
    <ScreenFrame
      title={group.name}
      footer={
        <ActionBar>
          <ActionButton
            size="large"
            kind={hasMatches ? 'filled' : 'outlined'}
            label={hasMatches ? 'Show my Relevant messages' : 'Go to the chat'}
            onPress={() =>
              navigation.replace('GroupChat', {
                groupId: group.id,
                initialTab: hasMatches ? 'relevant' : undefined,
              })
            }
          />
        </ActionBar>
      }
    >
      <TagBrowser
        groupId={group.id}
        intro={
          <>
            <ThemedText role="heading" variant="headline">
              {"You're in. "}
              <ThemedText variant="headline" color="orange">
                What do you care about?
              </ThemedText>
            </ThemedText>
            <ThemedText color="muted">
              Tap the tags you want to follow. Their messages, old and new, gather in your Relevant
              tab.
            </ThemedText>
            <QuietModeOffer group={group} memberCount={route.params.memberCount} />
          </>
        }
      />
    </ScreenFrame>
  );
}
