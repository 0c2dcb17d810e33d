import { AnalyticsScreen } from '@/features/analytics';
import { GroupAppsScreen } from '@/features/apps';
import { DeleteAccountScreen, SetPasswordScreen } from '@/features/auth';
import {
  GroupChatScreen,
  MessageContextScreen,
  PinnedMessagesScreen,
  TagFeedScreen,
} from '@/features/chat';
import { EventsScreen } from '@/features/events';
import { GigScreen, GigsScreen, PostGigScreen } from '@/features/gigs';
import { ChannelsScreen, GroupSettingsScreen, MembersScreen } from '@/features/group-settings';
import { CreateGroupScreen, EditGroupScreen, withJoinedGroup } from '@/features/groups';
import {
  EnterInviteScreen,
  GroupWelcomeScreen,
  InviteLinksScreen,
  InvitePreviewScreen,
} from '@/features/invites';
import { BlockedMembersScreen, ReportsScreen } from '@/features/moderation';
import { NotificationSettingsScreen } from '@/features/notifications';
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
    <Stack.Screen
      name="NotificationSettings"
      component={withJoinedGroup(NotificationSettingsScreen)}
    />
    <Stack.Screen name="EditGroup" component={withJoinedGroup(EditGroupScreen)} />
    <Stack.Screen name="Channels" component={withJoinedGroup(ChannelsScreen)} />
    <Stack.Screen name="Members" component={withJoinedGroup(MembersScreen)} />
    <Stack.Screen name="InviteLinks" component={withJoinedGroup(InviteLinksScreen)} />
    <Stack.Screen name="Whitelist" component={withJoinedGroup(WhitelistScreen)} />
    <Stack.Screen name="WhitelistImport" component={withJoinedGroup(WhitelistImportScreen)} />
    <Stack.Screen name="Reports" component={withJoinedGroup(ReportsScreen)} />
    <Stack.Screen name="Analytics" component={withJoinedGroup(AnalyticsScreen)} />
    <Stack.Screen name="GroupApps" component={withJoinedGroup(GroupAppsScreen)} />
    <Stack.Screen name="Events" component={withJoinedGroup(EventsScreen)} />
    <Stack.Screen name="Gigs" component={withJoinedGroup(GigsScreen)} />
    <Stack.Screen name="PostGig" component={withJoinedGroup(PostGigScreen)} />
    <Stack.Screen name="Gig" component={withJoinedGroup(GigScreen)} />
  </>
);

export function MainNavigator() {
  return (
    <NavigationRoot whenReady={<ExternalNavigation />}>
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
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
