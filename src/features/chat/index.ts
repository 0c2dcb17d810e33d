export { GroupChatScreen } from './GroupChatScreen';
export { MessageContextScreen } from './MessageContextScreen';
export { PinnedMessagesScreen } from './PinnedMessagesScreen';
export { TagFeedScreen } from './TagFeedScreen';
