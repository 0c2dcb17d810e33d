export { getReadAt, useGroupUnread, useTotalUnread, useUnreadByGroupId } from './model/unreadStore';
export { markGroupRead, markSeen, startUnreadSync } from './model/unreadSync';
export { NewlyTaggedStrip } from './ui/NewlyTaggedStrip';
