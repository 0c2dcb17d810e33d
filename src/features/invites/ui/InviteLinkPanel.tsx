import { getInviteStatus, type InviteLink } from '@domain/invites';
import { convertToTimestamp } from '@domain/primitives';
import { formatCount } from '@domain/text';
import { callFunction, refreshCallable } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import {
  ActionButton,
  Column,
  Panel,
  Pill,
  requestConfirmation,
  Row,
  ThemedText,
} from '@/shared/ui';
import { copyText } from '@/shared/utils/clipboard';
import { formatShortDate } from '@/shared/utils/dates';
import { useInviteSharing } from '../model/useInviteSharing';

const STATUS_PILLS = {
  active: { label: 'Active', hue: 'green' },
  revoked: { label: 'Revoked', hue: 'red' },
  expired: { label: 'Expired' },
  exhausted: { label: 'Used up' },
} as const;

function describeLimits({ uses, maxUses, expiresAt }: InviteLink): string {
  const usage =
    maxUses === null ? formatCount(uses, 'use') : `${uses} of ${formatCount(maxUses, 'use')}`;
  return `${usage} · ${expiresAt === null ? 'No expiry' : `Until ${formatShortDate(expiresAt)}`}`;
}

export function InviteLinkPanel({ link, groupName }: { link: InviteLink; groupName: string }) {
  const { url, shareInvite } = useInviteSharing(link.code, groupName);
  const status = getInviteStatus(link, convertToTimestamp(new Date()));
  const revoke = useAction(async () => {
    await callFunction('revokeInviteLink', { groupId: link.groupId, code: link.code });
    await refreshCallable('listInviteLinks');
  });

  function confirmRevocation() {
    requestConfirmation({
      title: 'Revoke this link?',
      text: 'Nobody else can join with it. People who already joined stay.',
      confirmLabel: 'Revoke link',
      isDestructive: true,
      onConfirm: revoke.runAction,
    });
  }

  return (
    <Panel testID="invite-link">
      <Row>
        <Column fill>
          <ThemedText variant="strong">{describeLimits(link)}</ThemedText>
        </Column>
        <Pill {...STATUS_PILLS[status]} />
      </Row>
      <ThemedText selectable color="muted">
        {url}
      </ThemedText>
      {status === 'active' && (
        <Row wrap>
          <ActionButton size="small" icon="share-outline" label="Share" onPress={shareInvite} />
          <ActionButton
            size="small"
            kind="outlined"
            label="Copy"
            onPress={() => void copyText(url)}
          />
          <Column fill />
          <ActionButton
            size="small"
            kind="plain"
            label="Revoke"
            isBusy={revoke.isPending}
            onPress={confirmRevocation}
          />
        </Row>
      )}
    </Panel>
  );
}
