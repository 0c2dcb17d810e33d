import { useShallow } from 'zustand/react/shallow';
import { usePreview } from '@/features/moderation';
import { getContextParams, useStackNavigation } from '@/shared/navigation/routes';
import { ContextStrip } from '@/shared/ui';
import { getNewlyTagged } from '../model/groupUnread';
import { useUnreadStore } from '../model/unreadStore';
import { dismissRetag } from '../model/unreadSync';

/** Leads to the oldest newly tagged message of `groupId`, or of any group if it is omitted. */
export function NewlyTaggedStrip({ groupId }: { groupId?: string }) {
  const navigation = useStackNavigation();
  const messages = useUnreadStore(
    useShallow(({ byGroupId }) =>
      Object.values(byGroupId)
        .flatMap(getNewlyTagged)
        .filter((message) => groupId === undefined || message.groupId === groupId),
    ),
  );
  const [firstMessage] = messages;
  const preview = usePreview(firstMessage);
  if (!firstMessage || preview === null) return null;
  return (
    <ContextStrip
      icon="pricetag"
      label={messages.length === 1 ? 'Newly tagged' : `${messages.length} newly tagged`}
      text={preview}
      onPress={() => navigation.push('MessageContext', getContextParams(firstMessage))}
      onDismiss={() => messages.forEach(dismissRetag)}
    />
  );
}
