import { useState } from 'react';
import type { MemberSummary } from '@domain/group';
import { isGroupAdmin, type GroupScreenProps } from '@/features/groups';
import { callFunction, useCallablePages } from '@/shared/api/callables';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import {
  Avatar,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  ScreenFrame,
  SearchField,
} from '@/shared/ui';
import { MemberMenu } from './ui/MemberMenu';
import { RolePill } from './ui/RolePill';

export function MembersScreen({ group }: GroupScreenProps<'Members'>) {
  const groupId = group.id;
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<MemberSummary | null>(null);
  const search = useDebouncedValue(searchText);
  const query = useCallablePages('listMembers', [groupId, search], (cursor) =>
    callFunction('listMembers', { groupId, search, cursor }),
  );

  function renderMember(member: MemberSummary) {
    const { displayName, role } = member;
    const isSelf = member.userId === group.membership.userId;
    const canManage = isGroupAdmin(group) && !isSelf && role !== 'creator';
    return (
      <ListRow
        title={isSelf ? `${displayName} (you)` : displayName}
        description={member.whitelistEmail}
        leading={<Avatar name={displayName} size="member" />}
        trailing={
          <>
            <RolePill role={role} />
            {canManage && (
              <IconButton
                icon="ellipsis-horizontal"
                label={`Manage ${displayName}`}
                onPress={() => setSelectedMember(member)}
              />
            )}
          </>
        }
      />
    );
  }

  return (
    <ScreenFrame title="Members" subtitle={group.name}>
      <SearchField label="Search members" value={searchText} onChange={setSearchText} />
      <PagedList
        query={query}
        getKey={({ userId }) => userId}
        renderItem={renderMember}
        emptyState={
          <EmptyState
            icon="search-outline"
            title="Nobody by that name"
            text="Search by the first letters of their name."
          />
        }
      />
      {selectedMember && (
        <MemberMenu group={group} member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </ScreenFrame>
  );
}
