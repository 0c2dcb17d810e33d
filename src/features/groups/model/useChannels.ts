import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect } from 'react';
import { compareChannels, type Channel } from '@domain/group';
import { reportError } from '@/shared/utils/reportError';
import { subscribeToChannels } from '../api/groupDocuments';
import { useGroupsStore } from './groupsStore';

const NO_CHANNELS: Channel[] = [];

function storeChannels(groupId: string, channels: Channel[]): void {
  useGroupsStore.setState((state) => {
    const channelsByGroupId = {
      ...state.channelsByGroupId,
      [groupId]: channels.sort(compareChannels),
    };
    return replaceEqualDeep(state, { ...state, channelsByGroupId });
  });
}

/** Live while mounted. The Firestore SDK shares one server listener between identical queries. */
export function useChannels(groupId: string): Channel[] {
  useEffect(
    () =>
      subscribeToChannels(groupId, {
        next: (channels) => storeChannels(groupId, channels),
        error: reportError,
      }),
    [groupId],
  );
  return useGroupsStore(({ channelsByGroupId }) => channelsByGroupId[groupId] ?? NO_CHANNELS);
}
