import type { GroupScreenProps } from '@/features/groups';
import { ScrollScreen } from '@/shared/ui';
import { AppGrid } from './ui/AppGrid';

export function GroupAppsScreen({ group }: GroupScreenProps<'GroupApps'>) {
  return (
    <ScrollScreen title="Apps" subtitle={group.name} gap={12}>
      <AppGrid groupId={group.id} />
    </ScrollScreen>
  );
}
