import type { ComponentType } from 'react';
import type { GroupStackParams, ScreenProps } from '@/shared/navigation/routes';
import { LoadingState, ScreenFrame } from '@/shared/ui';
import { useJoinedGroup, type JoinedGroup } from '../model/groupsStore';

export type GroupScreenProps<Name extends keyof GroupStackParams> = ScreenProps<Name> & {
  group: JoinedGroup;
};

/** Passes the route's group to `Screen`. Just after creating or joining, it waits for the group. */
export function withJoinedGroup<Props extends { route: { params: { groupId: string } } }>(
  Screen: ComponentType<Props & { group: JoinedGroup }>,
): ComponentType<Props> {
  return function JoinedGroupScreen(props) {
    const group = useJoinedGroup(props.route.params.groupId);
    if (group) return <Screen {...props} key={group.id} group={group} />;
    return (
      <ScreenFrame>
        <LoadingState />
      </ScreenFrame>
    );
  };
}
