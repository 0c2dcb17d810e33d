import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ANALYTICS_PERIODS } from '@domain/analytics';
import type { GroupScreenProps } from '@/features/groups';
import { getCallableQuery } from '@/shared/api/callables';
import { GUTTER } from '@/shared/theme';
import { ChipSelect, Column, QueryFallback, ScrollScreen } from '@/shared/ui';
import { AnalyticsReport } from './ui/AnalyticsReport';

const PERIOD_OPTIONS = ANALYTICS_PERIODS.map((value) => ({ value, label: `${value} days` }));

export function AnalyticsScreen({ group }: GroupScreenProps<'Analytics'>) {
  const [days, setDays] = useState<(typeof ANALYTICS_PERIODS)[number]>(7);
  const query = useQuery(getCallableQuery('getAnalytics', { groupId: group.id, days }));
  return (
    <ScrollScreen title="Analytics" subtitle={group.name}>
      <Column style={{ marginHorizontal: -GUTTER }}>
        <ChipSelect label="Period" options={PERIOD_OPTIONS} value={days} onChange={setDays} />
      </Column>
      {query.data ? <AnalyticsReport analytics={query.data} /> : <QueryFallback query={query} />}
    </ScrollScreen>
  );
}
