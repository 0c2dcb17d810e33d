import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Message } from '@domain/message';

export type TabParams = {
  Groups: undefined;
  Relevant: undefined;
  Apps: undefined;
  Profile: undefined;
};

type InGroup<Params = object> = Params & { groupId: string };

export type GroupStackParams = {
  GroupChat: InGroup<{ initialTab?: 'relevant' }>;
  MessageContext: InGroup<{ channelId: string; messageId: string; createdAt: number }>;
  Thread: InGroup<{ parentId: string; channelId: string }>;
  TagFeed: InGroup<{ tag: string }>;
  PinnedMessages: InGroup;
  TagDirectory: InGroup;
  GroupWelcome: InGroup<{ memberCount: number }>;
  GroupSettings: InGroup;
  NotificationSettings: InGroup;
  EditGroup: InGroup;
  Channels: InGroup;
  Members: InGroup;
  InviteLinks: InGroup;
  Whitelist: InGroup;
  WhitelistImport: InGroup;
  Reports: InGroup;
  Analytics: InGroup;
  GroupApps: InGroup;
  Events: InGroup;
  Gigs: InGroup;
  PostGig: InGroup;
  Gig: InGroup<{ gigId: string }>;
};

export type StackParams = GroupStackParams & {
  Welcome: undefined;
  RequestCode: { email?: string } | undefined;
  EnterCode: { email: string };
  PasswordSignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EditProfile: undefined;
  SetPassword: undefined;
  BlockedMembers: undefined;
  DeleteAccount: undefined;
  CreateGroup: { parentGroupId: string } | undefined;
  EnterInvite: undefined;
  InvitePreview: { code: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function getContextParams(message: Message): StackParams['MessageContext'] {
  const { groupId, channelId, id: messageId, createdAt } = message;
  return { groupId, channelId, messageId, createdAt };
}

export function getRouteGroupId({ params }: { params?: object }): unknown {
  return params && 'groupId' in params ? params.groupId : undefined;
}

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

/** For navigation from outside every screen. */
export const navigationRef = createNavigationContainerRef<StackParams>();
