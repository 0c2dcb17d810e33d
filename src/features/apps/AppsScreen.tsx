import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { GroupPicker, NoGroupsState, useJoinedGroups } from '@/features/groups';
import { LoadingState, ScrollScreen } from '@/shared/ui';
import { AppGrid } from './ui/AppGrid';

export function AppsScreen() {
  const groups = useJoinedGroups();
  const [pickedGroupId, setPickedGroupId] = useState<string>();
  const options = sortBy(groups ?? [], ['createdAt']);
  const group = options.find(({ id }) => id === pickedGroupId) ?? options[0];
  return (
    <ScrollScreen isRoot title="Apps" gap={12}>
      {!group && (groups ? <NoGroupsState /> : <LoadingState />)}
      {group && (
        <>
          <GroupPicker
            label="Choose a group"
            options={options}
            selectedId={group.id}
            onSelect={setPickedGroupId}
          />
          <AppGrid groupId={group.id} />
        </>
      )}
    </ScrollScreen>
  );
}
