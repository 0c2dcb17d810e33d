import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Gig } from '@domain/gigs';
import type { GroupScreenProps } from '@/features/groups';
import { ChipSelect, EmptyState, FloatingButton, PagedList, ScreenFrame } from '@/shared/ui';
import { getGigsQuery } from './api/gigQueries';
import { GigCard } from './ui/GigSummary';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

export function GigsScreen({ navigation, group }: GroupScreenProps<'Gigs'>) {
  const groupId = group.id;
  const [status, setStatus] = useState<Gig['status']>('open');
  const query = useInfiniteQuery(getGigsQuery(groupId, status));
  return (
    <ScreenFrame title="Gigs" subtitle={group.name}>
      <ChipSelect label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <PagedList
        query={query}
        gap={12}
        getKey={({ id }) => id}
        renderItem={(gig) => (
          <GigCard
            gig={gig}
            onPress={() => navigation.navigate('Gig', { groupId, gigId: gig.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="briefcase-outline"
            title={`No ${status} gigs`}
            text="Need someone? Tap + to post a gig or a job."
          />
        }
      />
      <FloatingButton
        icon="add"
        label="Post a gig"
        onPress={() => navigation.navigate('PostGig', { groupId })}
      />
    </ScreenFrame>
  );
}
