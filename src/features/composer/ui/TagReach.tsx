import { useQuery } from '@tanstack/react-query';
import { getCallableQuery } from '@/shared/api/callables';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { Pill } from '@/shared/ui';

const REACH_TTL_MS = 5 * 60_000;

function ReachPill({ groupId, tag }: { groupId: string; tag: string }) {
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

/** How many members follow each tag. A tag is looked up only once typing pauses. */
export function TagReach({ groupId, tags }: { groupId: string; tags: string[] }) {
  const settledTags = useDebouncedValue(tags.join(' ')).split(' ');
  return tags
    .filter((tag) => settledTags.includes(tag))
    .map((tag) => <ReachPill key={tag} groupId={groupId} tag={tag} />);
}
