import { useQuery } from '@tanstack/react-query';
import { getCallableQuery } from '@/shared/api/callables';
import { Pill } from '@/shared/ui';

const REACH_TTL_MS = 5 * 60_000;

/** How many of the group's members follow `tag`. */
export function ReachPill({ groupId, tag }: { groupId: string; tag: string }) {
  const { data } = useQuery({
    ...getCallableQuery('getTagReach', { groupId, tag }),
    staleTime: REACH_TTL_MS,
  });
  if (!data) return null;
  return (
    <Pill
      icon="people"
      label={`#${tag} reaches ${data.memberCount}`}
      hue={data.memberCount === '<5' ? undefined : 'green'}
    />
  );
}
