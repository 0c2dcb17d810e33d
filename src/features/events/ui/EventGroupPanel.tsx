import type { EventGroup } from '@domain/contracts/apps';
import { hasRole } from '@domain/group';
import { useInviteSharing } from '@/features/invites';
import { useStackNavigation } from '@/shared/navigation/routes';
import {
  ActionButton,
  Avatar,
  Column,
  IconButton,
  Panel,
  Pill,
  Row,
  ThemedText,
} from '@/shared/ui';

function InviteLine({ code, groupName }: { code: string; groupName: string }) {
  const { url, shareInvite } = useInviteSharing(code, groupName);
  return (
    <Row>
      <Column fill>
        <ThemedText selectable color="muted">
          {url}
        </ThemedText>
      </Column>
      <IconButton
        icon="share-outline"
        color="orange"
        label={`Share the invite to ${groupName}`}
        onPress={shareInvite}
      />
    </Row>
  );
}

export function EventGroupPanel({
  group: { id: groupId, name, roleLabel, role, inviteCode },
}: {
  group: EventGroup;
}) {
  const navigation = useStackNavigation();
  const needsLink = inviteCode === null && role !== null && hasRole(role, 'admin');
  return (
    <Panel testID="event-group">
      <Row gap={12}>
        <Avatar isFilled={role !== null} name={name} size="member" />
        <Column fill gap={4}>
          <ThemedText variant="title">{name}</ThemedText>
          <Row>
            <Pill label={roleLabel ?? 'Event'} hue={roleLabel === null ? 'orange' : 'blue'} />
          </Row>
        </Column>
        {role !== null && (
          <ActionButton
            size="small"
            kind="outlined"
            label="Open"
            onPress={() => navigation.push('GroupChat', { groupId })}
          />
        )}
      </Row>
      {inviteCode !== null && <InviteLine code={inviteCode} groupName={name} />}
      {needsLink && (
        <ActionButton
          kind="plain"
          icon="link"
          label="Make an invite link"
          onPress={() => navigation.push('InviteLinks', { groupId })}
        />
      )}
      {role === null && (
        <ThemedText variant="caption" color="muted">
          Ask its admins for an invite.
        </ThemedText>
      )}
    </Panel>
  );
}
