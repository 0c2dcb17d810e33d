export { updatePreferences } from './api/groupDocuments';
export { CreateGroupScreen } from './CreateGroupScreen';
export { EditGroupScreen } from './EditGroupScreen';
export {
  isGroupAdmin,
  isJoinedGroup,
  observeGroups,
  subscribeToGroupRemoval,
  useJoinedGroup,
  useJoinedGroups,
  type JoinedGroup,
} from './model/groupsStore';
export { restoreGroups, startGroupsSync } from './model/groupsSync';
export { useChannels } from './model/useChannels';
export { withJoinedGroup, type GroupScreenProps } from './ui/withJoinedGroup';
export { NoGroupsState } from './ui/NoGroupsState';
export { GroupPicker } from './ui/GroupPicker';
