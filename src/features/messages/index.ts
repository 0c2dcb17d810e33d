export { createFirestoreMessageGateway } from './api/firestoreMessageGateway';
export {
  MessagingContext,
  useLiveMessage,
  useMessaging,
  useOutgoingMessages,
  useSendJobs,
  useTimeline,
  type OutgoingMessage,
} from './model/hooks';
export { useMergedTimeline } from './model/useMergedTimeline';
export { hasOlderMessages, reachesBackTo } from './model/messageRange';
export type { MessagingClient } from './model/MessagingClient';
export type { SendJob } from './model/SendQueue';
export { startMessaging } from './model/startMessaging';
export type { Anchor, PageStatus } from './model/timelineState';
