import type { GroupScreenProps } from '@/features/groups';
import { callFunction, useCallablePages } from '@/shared/api/callables';
import { EmptyState, PagedList, ScreenFrame } from '@/shared/ui';
import { ReportPanel } from './ui/ReportPanel';

export function ReportsScreen({ group }: GroupScreenProps<'Reports'>) {
  const groupId = group.id;
  const query = useCallablePages('listReports', [groupId], (cursor) =>
    callFunction('listReports', { groupId, cursor }),
  );
  return (
    <ScreenFrame title="Reports" subtitle={group.name}>
      <PagedList
        query={query}
        gap={12}
        getKey={({ messageId }) => messageId}
        renderItem={(report) => <ReportPanel key={report.messageId} report={report} />}
        emptyState={
          <EmptyState
            icon="flag-outline"
            title="Nothing to review"
            text="Messages that members report will show here."
          />
        }
      />
    </ScreenFrame>
  );
}
