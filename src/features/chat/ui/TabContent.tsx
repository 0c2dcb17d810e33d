import { FeedView } from '@/features/feed';
import { isGroupAdmin, type JoinedGroup } from '@/features/groups';
import { useProfile } from '@/features/profile';
import { GroupRelevantTab } from '@/features/relevant';
import { useStackNavigation } from '@/shared/navigation/routes';
import { ActionButton, EmptyState } from '@/shared/ui';
import type { ChatTab } from '../model/chatTab';

function AllTab({ group }: { group: JoinedGroup }) {
  const navigation = useStackNavigation();
  return (
    <FeedView
      group={group}
      feed={{ groupId: group.id, kind: 'all' }}
      openAt="all"
      readScope="all"
      emptyState={
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          text="Say hello. Add a #tag so that the right people see it."
        >
          {isGroupAdmin(group) && (
            <ActionButton
              label="Invite people"
              icon="link"
              kind="outlined"
              onPress={() => navigation.navigate('InviteLinks', { groupId: group.id })}
            />
          )}
        </EmptyState>
      }
    />
  );
}

function CityTab({ group }: { group: JoinedGroup }) {
  const navigation = useStackNavigation();
  const { city, cityKey } = useProfile();
  if (cityKey === null) {
    return (
      <EmptyState
        icon="location-outline"
        title="Where are you based?"
        text="Set your city to see messages from members who live there too."
      >
        <ActionButton label="Set your city" onPress={() => navigation.navigate('EditProfile')} />
      </EmptyState>
    );
  }
  return (
    <FeedView
      group={group}
      feed={{ groupId: group.id, kind: 'city', cityKey }}
      emptyState={
        <EmptyState
          icon="location-outline"
          title={`Nothing from ${city} yet`}
          text="Messages from members in your city will show here."
        />
      }
    />
  );
}

export function TabContent({ group, tab }: { group: JoinedGroup; tab: ChatTab }) {
  switch (tab.kind) {
    case 'all':
      return <AllTab group={group} />;
    case 'relevant':
      return <GroupRelevantTab group={group} />;
    case 'city':
      return <CityTab group={group} />;
    case 'channel':
      return (
        <FeedView
          group={group}
          feed={{ groupId: group.id, ...tab }}
          emptyState={
            <EmptyState
              icon="chatbubbles-outline"
              title="Nothing in this channel yet"
              text="Write the first message below."
            />
          }
        />
      );
  }
}
