import type { Channel } from '@domain/group';
import type { Message } from '@domain/message';
import { createRequiredContext } from '@/shared/utils/createRequiredContext';
import type { MessageRowData } from './feedRows';

export interface RowContextValue {
  userId: string;
  channels: Channel[];
  /** Where a row names its channel: beside the sender, in a link to its context, or nowhere. */
  channelLabel: 'header' | 'contextLink' | 'none';
  isThread: boolean;
  highlightedId: string | undefined;
  openMenu: (row: MessageRowData) => void;
  openTag: (tag: string) => void;
  openThread: (message: Message) => void;
  openContext: (message: Message) => void;
}

export const [RowContext, useRowContext] = createRequiredContext<RowContextValue>('RowContext');
