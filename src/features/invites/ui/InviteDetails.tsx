import type { CallableResponse } from '@domain/contracts';
import { formatCount } from '@domain/text';
import { Avatar, OptionRow, Panel, Pill, Row, ThemedText } from '@/shared/ui';

export function InviteDetails({
  preview: { group, memberCount, isMember },
}: {
  preview: CallableResponse<'previewInvite'>;
}) {
  return (
    <>
      <Avatar isFilled name={group.name} size="hero" />
      <Row wrap>
        {isMember ? (
          <Pill hue="green" label="You're already a member" />
        ) : (
          <Pill hue="orange" label="You're invited" />
        )}
        {group.joinMode === 'whitelist' && <Pill hue="blue" label="Whitelist only" />}
        {group.roleLabel !== null && <Pill label={group.roleLabel} />}
      </Row>
      <ThemedText role="heading" variant="headline">
        {group.name}
      </ThemedText>
      {group.description !== '' && (
        <Panel kind="accent">
          <ThemedText>{group.description}</ThemedText>
        </Panel>
      )}
      <OptionRow
        icon="people-outline"
        title={formatCount(memberCount, 'member')}
        description={
          group.joinMode === 'whitelist'
            ? 'Members will see your name and city. Admins will also see your email.'
            : 'Members will see your name and city, but not your email.'
        }
      />
    </>
  );
}
