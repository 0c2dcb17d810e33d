import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { GroupScreenProps } from '@/features/groups';
import { getCallableQuery } from '@/shared/api/callables';
import { ActionButton, EmptyState, QueryFallback, ScrollScreen, SectionHeading } from '@/shared/ui';
import { EventGroupPanel } from './ui/EventGroupPanel';

export function EventsScreen({ navigation, group }: GroupScreenProps<'Events'>) {
  // Refetches on returning from a screen that may have changed a link or added a group.
  const query = useQuery({
    ...getCallableQuery('getEvent', { groupId: group.id }),
    subscribed: useIsFocused(),
  });
  if (!query.data)
    return (
      <ScrollScreen title="Events" subtitle={group.name}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );

  const { event, subGroups } = query.data;
  return (
    <ScrollScreen
      title="Events"
      subtitle={group.name}
      footer={
        event?.role === 'creator' && (
          <ActionButton
            size="large"
            icon="add"
            label="Add a linked group"
            onPress={() => navigation.navigate('CreateGroup', { parentGroupId: event.id })}
          />
        )
      }
    >
      {event && <EventGroupPanel group={event} />}
      {subGroups.length === 0 ? (
        <EmptyState
          icon="calendar-outline"
          title="No linked groups"
          text="For an event, the group's creator can add groups such as Attendees and Speakers, each with its own invite link."
        />
      ) : (
        <SectionHeading>Linked groups</SectionHeading>
      )}
      {subGroups.map((subGroup) => (
        <EventGroupPanel key={subGroup.id} group={subGroup} />
      ))}
    </ScrollScreen>
  );
}
