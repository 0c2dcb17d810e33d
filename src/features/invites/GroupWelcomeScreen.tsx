import { StyleSheet } from 'react-native';
import type { GroupScreenProps } from '@/features/groups';
import { useProfile } from '@/features/profile';
import { TagBrowser, useTagDirectory } from '@/features/tags';
import { GUTTER } from '@/shared/theme';
import { ActionButton, Column, ScreenFrame, ThemedText } from '@/shared/ui';

/** Follows a join, so that one tap on a tag fills the Relevant tab. */
export function GroupWelcomeScreen({ navigation, group }: GroupScreenProps<'GroupWelcome'>) {
  const { interests } = useProfile();
  const hasMatches = useTagDirectory(group.id).tags.some(({ tag }) => interests.includes(tag));
  return (
    <ScreenFrame
      title={group.name}
      footer={
        <Column style={styles.footer}>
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
        </Column>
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
          </>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
