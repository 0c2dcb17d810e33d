export { BlockedMembersScreen } from './BlockedMembersScreen';
export { BLOCKED_MESSAGE_TEXT, startBlockSync, useIsBlocked, usePreview } from './model/blockStore';
export { useBlockConfirmation } from './model/useBlockConfirmation';
export { useDeleteConfirmation } from './model/useDeleteConfirmation';
export { ReportsScreen } from './ReportsScreen';
export { ReportSheet } from './ui/ReportSheet';
