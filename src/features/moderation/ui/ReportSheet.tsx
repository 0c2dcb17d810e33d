import { REPORT_REASON_LABELS, reportReasonSchema, type ReportReason } from '@domain/moderation';
import { callFunction } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import { ActionSheet, showToast } from '@/shared/ui';

export function ReportSheet({ messageId, onClose }: { messageId: string; onClose: () => void }) {
  const report = useAction(async (reason: ReportReason) => {
    await callFunction('reportMessage', { messageId, reason });
    showToast("Reported to the group's admins");
  });
  return (
    <ActionSheet
      title="What's wrong with it?"
      subtitle="The group's admins will see the message, but not who reported it."
      onClose={onClose}
      actions={reportReasonSchema.options.map((reason) => ({
        icon: 'flag-outline',
        label: REPORT_REASON_LABELS[reason],
        onPress: () => report.runAction(reason),
      }))}
    />
  );
}
