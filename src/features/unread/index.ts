export {
  getReadAt,
  getUnreadByGroupId,
  useGroupsByActivity,
  useGroupUnread,
  useTotalUnread,
} from './model/unreadStore';
export { markGroupRead, startUnreadSync } from './model/unreadSync';
export { useSeenReporter } from './model/useSeenReporter';
export { NewlyTaggedStrip } from './ui/NewlyTaggedStrip';
