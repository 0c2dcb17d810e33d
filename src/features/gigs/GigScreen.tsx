import { useQuery } from '@tanstack/react-query';
import type { GroupScreenProps } from '@/features/groups';
import { EmptyState, QueryFallback, ScreenFrame } from '@/shared/ui';
import { getGigQuery } from './api/gigQueries';
import { MemberView } from './ui/MemberView';
import { PosterView } from './ui/PosterView';

export function GigScreen({ route, group }: GroupScreenProps<'Gig'>) {
  const query = useQuery(getGigQuery(route.params.gigId));
  const gig = query.data;
  if (!gig)
    return (
      <ScreenFrame title="Gig">
        {gig === null ? (
          <EmptyState
            icon="briefcase-outline"
            title="This gig is gone"
            text="Its poster has deleted their account."
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenFrame>
    );
  return gig.posterId === group.membership.userId ? (
    <PosterView gig={gig} />
  ) : (
    <MemberView gig={gig} />
  );
}
