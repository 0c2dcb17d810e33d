import { SetPasswordScreen } from '@/features/auth';
import {
  GroupChatScreen,
  MessageContextScreen,
  PinnedMessagesScreen,
  TagFeedScreen,
} from '@/features/chat';
import { ChannelsScreen, GroupSettingsScreen, MembersScreen } from '@/features/group-settings';
import { CreateGroupScreen, EditGroupScreen, withJoinedGroup } from '@/features/groups';
import {
  EnterInviteScreen,
  GroupWelcomeScreen,
  InviteLinksScreen,
  InvitePreviewScreen,
} from '@/features/invites';
import { EditProfileScreen } from '@/features/profile';
import { TagDirectoryScreen } from '@/features/tags';
import { ThreadScreen } from '@/features/threads';
import { WhitelistImportScreen, WhitelistScreen } from '@/features/whitelist';
import { BottomTabs } from './BottomTabs';
import { ExternalNavigation } from './ExternalNavigation';
import { NavigationRoot, Stack } from './NavigationRoot';

const groupScreens = (
  <>
    <Stack.Screen name="GroupChat" component={withJoinedGroup(GroupChatScreen)} />
    <Stack.Screen name="MessageContext" component={withJoinedGroup(MessageContextScreen)} />
    <Stack.Screen name="Thread" component={withJoinedGroup(ThreadScreen)} />
    <Stack.Screen name="TagFeed" component={withJoinedGroup(TagFeedScreen)} />
    <Stack.Screen name="PinnedMessages" component={withJoinedGroup(PinnedMessagesScreen)} />
    <Stack.Screen name="TagDirectory" component={withJoinedGroup(TagDirectoryScreen)} />
    <Stack.Screen name="GroupWelcome" component={withJoinedGroup(GroupWelcomeScreen)} />
    <Stack.Screen name="GroupSettings" component={withJoinedGroup(GroupSettingsScreen)} />
    <Stack.Screen name="EditGroup" component={withJoinedGroup(EditGroupScreen)} />
    <Stack.Screen name="Channels" component={withJoinedGroup(ChannelsScreen)} />
    <Stack.Screen name="Members" component={withJoinedGroup(MembersScreen)} />
    <Stack.Screen name="InviteLinks" component={withJoinedGroup(InviteLinksScreen)} />
    <Stack.Screen name="Whitelist" component={withJoinedGroup(WhitelistScreen)} />
    <Stack.Screen name="WhitelistImport" component={withJoinedGroup(WhitelistImportScreen)} />
  </>
);

export function MainNavigator() {
  return (
    <NavigationRoot whenReady={<ExternalNavigation />}>
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
      <Stack.Screen name="EnterInvite" component={EnterInviteScreen} />
      <Stack.Screen
        name="InvitePreview"
        component={InvitePreviewScreen}
        getId={({ params }) => params.code}
      />
      {groupScreens}
    </NavigationRoot>
  );
}
