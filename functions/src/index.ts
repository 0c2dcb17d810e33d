import './shared/globalOptions';

export { deleteAccount, requestEmailCode, verifyEmailCode } from './auth/callables';
export { syncMembershipProfiles } from './auth/syncMembershipProfiles';
export { archiveChannel, createChannel, renameChannel } from './groups/channels';
export { createGroup, deleteGroup, setJoinMode, updateGroup } from './groups/lifecycle';
export {
  leaveGroup,
  listMembers,
  removeMember,
  setMemberRole,
  transferGroup,
} from './groups/members';
export { joinByLink, previewInvite } from './invites/join';
export { createInviteLink, listInviteLinks, revokeInviteLink } from './invites/links';
export { addWhitelistEmails, listWhitelist, removeWhitelistEmail } from './invites/whitelist';
export { deleteMessage, pinMessage, retagMessage } from './messages/callables';
export { syncMessageCounts } from './messages/syncMessageCounts';
export { getTagReach } from './messages/tagReach';
export { serveSite } from './site/serveSite';
export { registerDevice, unregisterDevice } from './push/devices';
export { sendMessageAlerts } from './push/sendMessageAlerts';
export { getEvent } from './groups/events';
export { closeDailyStats, getAnalytics } from './stats/analytics';
export { countActiveMembers, countJoinsAndLeaves } from './stats/memberEvents';
export { dismissReport, listReports, reportMessage } from './messages/reports';
