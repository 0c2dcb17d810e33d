import { REPORT_REASON_LABELS, type ReportSummary } from '@domain/moderation';
import { formatCount } from '@domain/text';
import { callFunction, refreshCallable } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import { ActionButton, Column, Panel, Pill, Row, ThemedText } from '@/shared/ui';
import { useDeleteConfirmation } from '../model/useDeleteConfirmation';

export function ReportPanel({ report }: { report: ReportSummary }) {
  const { messageId, authorName, text, reasons, reporterCount } = report;
  const confirmDeletion = useDeleteConfirmation(messageId);
  const dismissal = useAction(async () => {
    await callFunction('dismissReport', { messageId });
    await refreshCallable('listReports');
  });
  return (
    <Panel>
      <Row>
        <Column fill>
          <ThemedText variant="title">{authorName}</ThemedText>
        </Column>
        <Pill hue="red" label={formatCount(reporterCount, 'report')} />
      </Row>
      <ThemedText>{text}</ThemedText>
      <ThemedText variant="caption" color="muted">
        {reasons.map((reason) => REPORT_REASON_LABELS[reason]).join(' · ')}
      </ThemedText>
      <Row>
        <Column fill>
          <ActionButton
            size="small"
            kind="outlined"
            label="Dismiss"
            isBusy={dismissal.isPending}
            onPress={dismissal.runAction}
          />
        </Column>
        <Column fill>
          <ActionButton size="small" kind="destructive" label="Delete" onPress={confirmDeletion} />
        </Column>
      </Row>
    </Panel>
  );
}
