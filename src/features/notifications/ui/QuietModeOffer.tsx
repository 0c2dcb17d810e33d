import { formatCount } from '@domain/text';
import { updatePreferences, type JoinedGroup } from '@/features/groups';
import { useAction } from '@/shared/hooks/useAction';
import { SwitchRow } from '@/shared/ui';

const LARGE_GROUP_SIZE = 100;

export function QuietModeOffer({
  group: { membership },
  memberCount,
}: {
  group: JoinedGroup;
  memberCount: number;
}) {
  const setQuiet = useAction((isQuiet: boolean) =>
    updatePreferences(membership, {
      notifyMode: isQuiet ? 'mentions' : 'all',
      notifyRelevant: isQuiet,
    }),
  );
  if (memberCount < LARGE_GROUP_SIZE) return null;
  return (
    <SwitchRow
      icon="notifications-outline"
      title="Keep it quiet"
      description={`With ${formatCount(memberCount, 'member')}, get alerts only for mentions and your interests.`}
      isOn={membership.notifyMode === 'mentions'}
      onChange={setQuiet.runAction}
    />
  );
}
