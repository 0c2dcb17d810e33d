import { intersection } from 'es-toolkit';
import type { MessageInput } from '@domain/message';
import type { Profile } from '@domain/profile';
import { parseTags } from '@domain/tags';

export type ChatTab =
  { kind: 'all' | 'relevant' | 'city' } | { kind: 'channel'; channelId: string };

/** Whether the user's own message will be missing from the tab in which it was written. */
export function isHiddenByTab(tab: ChatTab, input: MessageInput, profile: Profile): boolean {
  if (tab.kind === 'relevant')
    return intersection(parseTags(input.text), profile.interests).length === 0;
  return tab.kind === 'city' && profile.cityKey === null;
}
