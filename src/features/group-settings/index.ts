export { ChannelsScreen } from './ChannelsScreen';
export { GroupSettingsScreen } from './GroupSettingsScreen';
export { MembersScreen } from './MembersScreen';
