import { DELETED_MESSAGE_TEXT, type Message } from '@domain/message';
import { BLOCKED_MESSAGE_TEXT, useIsBlocked } from '@/features/moderation';
import { ThemedText } from '@/shared/ui';
import { MessageText } from './MessageText';

/** What stands in for the text of a deleted message or a blocked member's. Otherwise null. */
export function usePlaceholderText(message: Message): string | null {
  const isBlocked = useIsBlocked(message.authorId);
  if (message.deletedAt !== null) return DELETED_MESSAGE_TEXT;
  return isBlocked ? BLOCKED_MESSAGE_TEXT : null;
}

/** The first lines of a message, for use inside a tappable card. */
export function MessageExcerpt(props: { message: Message; numberOfLines: number }) {
  const placeholderText = usePlaceholderText(props.message);
  if (placeholderText === null) return <MessageText {...props} />;
  return <ThemedText color="muted">{placeholderText}</ThemedText>;
}
