export { EnterInviteScreen } from './EnterInviteScreen';
export { GroupWelcomeScreen } from './GroupWelcomeScreen';
export { InviteLinksScreen } from './InviteLinksScreen';
export { InvitePreviewScreen } from './InvitePreviewScreen';
export {
  clearPendingInvite,
  startInviteLinkListener,
  usePendingInviteCode,
} from './model/pendingInvite';
export { useInviteSharing } from './model/useInviteSharing';
