import { useState } from 'react';
import type { GroupScreenProps } from '@/features/groups';
import { callFunction, useCallablePages } from '@/shared/api/callables';
import { ActionButton, EmptyState, FloatingButton, PagedList, ScreenFrame } from '@/shared/ui';
import { InviteLinkPanel } from './ui/InviteLinkPanel';
import { NewInviteSheet } from './ui/NewInviteSheet';

export function InviteLinksScreen({ group }: GroupScreenProps<'InviteLinks'>) {
  const groupId = group.id;
  const [isCreating, setIsCreating] = useState(false);
  const query = useCallablePages('listInviteLinks', [groupId], (cursor) =>
    callFunction('listInviteLinks', { groupId, cursor }),
  );
  return (
    <ScreenFrame title="Invite links" subtitle={group.name}>
      <PagedList
        query={query}
        gap={12}
        getKey={(link) => link.code}
        renderItem={(link) => (
          <InviteLinkPanel key={link.code} link={link} groupName={group.name} />
        )}
        emptyState={
          <EmptyState
            icon="link-outline"
            title="No invite links yet"
            text="A link is the only way into this group."
          >
            <ActionButton label="Make the first link" onPress={() => setIsCreating(true)} />
          </EmptyState>
        }
      />
      <FloatingButton icon="add" label="New invite link" onPress={() => setIsCreating(true)} />
      {isCreating && <NewInviteSheet groupId={groupId} onClose={() => setIsCreating(false)} />}
    </ScreenFrame>
  );
}
