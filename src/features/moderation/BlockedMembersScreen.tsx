import { useAction } from '@/shared/hooks/useAction';
import { useUserSession } from '@/shared/session/UserSession';
import { ActionButton, Avatar, EmptyState, ListRow, ScrollScreen } from '@/shared/ui';
import { unblockMember } from './api/blockDocuments';
import { useBlocks } from './model/blockStore';

export function BlockedMembersScreen() {
  const { userId } = useUserSession();
  const blocks = useBlocks();
  const unblock = useAction((blockedId: string) => unblockMember(userId, blockedId));
  return (
    <ScrollScreen title="Blocked members" gap={0}>
      {blocks.length === 0 && (
        <EmptyState
          icon="ban-outline"
          title="You haven't blocked anyone"
          text="To block someone, press and hold one of their messages."
        />
      )}
      {blocks.map(({ blockedId, blockedName }) => (
        <ListRow
          key={blockedId}
          title={blockedName}
          leading={<Avatar name={blockedName} size="member" />}
          trailing={
            <ActionButton
              size="small"
              kind="outlined"
              label="Unblock"
              onPress={() => unblock.runAction(blockedId)}
            />
          }
        />
      ))}
    </ScrollScreen>
  );
}
