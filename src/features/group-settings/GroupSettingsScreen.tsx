import { isGroupAdmin, type GroupScreenProps } from '@/features/groups';
import {
  Avatar,
  Column,
  OptionRow,
  Panel,
  Pill,
  Row,
  ScrollScreen,
  SectionHeading,
  ThemedText,
} from '@/shared/ui';
import { ExitOptions } from './ui/ExitOptions';
import { RolePill } from './ui/RolePill';

export function GroupSettingsScreen({ navigation, group }: GroupScreenProps<'GroupSettings'>) {
  const params = { groupId: group.id };
  const { role } = group.membership;
  return (
    <ScrollScreen title="Group settings">
      <Panel kind="raised">
        <Row gap={12}>
          <Avatar isFilled name={group.name} size="profile" />
          <Column fill gap={4}>
            <ThemedText variant="title">{group.name}</ThemedText>
            <Row wrap>
              <RolePill role={role} />
              <Pill label={group.joinMode === 'link' ? 'Anyone with a link' : 'Whitelist only'} />
            </Row>
          </Column>
        </Row>
        {group.description !== '' && <ThemedText color="muted">{group.description}</ThemedText>}
      </Panel>

      <SectionHeading>For everyone</SectionHeading>
      <OptionRow
        icon="notifications-outline"
        title="Notifications"
        onPress={() => navigation.navigate('NotificationSettings', params)}
      />
      <OptionRow
        icon="people-outline"
        title="Members"
        onPress={() => navigation.navigate('Members', params)}
      />

      {isGroupAdmin(group) && (
        <>
          <SectionHeading>For admins</SectionHeading>
          <OptionRow
            icon="link-outline"
            title="Invite links"
            description="Create, share and revoke"
            onPress={() => navigation.navigate('InviteLinks', params)}
          />
          <OptionRow
            icon="chatbubbles-outline"
            title="Channels"
            description="Create, rename and archive"
            onPress={() => navigation.navigate('Channels', params)}
          />
          <OptionRow
            icon="shield-checkmark-outline"
            title="Whitelist"
            description="The addresses that may join"
            onPress={() => navigation.navigate('Whitelist', params)}
          />
          <OptionRow
            icon="flag-outline"
            title="Reports"
            description="Messages that members flagged"
            onPress={() => navigation.navigate('Reports', params)}
          />
          <OptionRow
            icon="create-outline"
            title="Edit group"
            description={
              role === 'creator' ? 'Name, description and who can join' : 'Name and description'
            }
            onPress={() => navigation.navigate('EditGroup', params)}
          />
        </>
      )}

      {role === 'creator' && (
        <OptionRow
          icon="bar-chart-outline"
          title="Analytics"
          description="Activity in numbers, without names"
          onPress={() => navigation.navigate('Analytics', params)}
        />
      )}

      <SectionHeading>Leaving</SectionHeading>
      <ExitOptions group={group} />
    </ScrollScreen>
  );
}
