import { difference } from 'es-toolkit';
import type { Message } from '@domain/message';
import { TAG_LIST_LIMITS } from '@domain/tagList';
import { TagListSheet, useTagCompletion } from '@/features/tags';
import { callFunction } from '@/shared/api/callables';

export function RetagSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const getSuggestions = useTagCompletion(message.groupId);
  return (
    <TagListSheet
      title="Edit tags"
      subtitle="Tags decide whose Relevant tab shows this message. Nobody gets an alert."
      fieldLabel="Add tags"
      tags={message.tags}
      limit={TAG_LIST_LIMITS.messageTags}
      getSuggestions={getSuggestions}
      onClose={onClose}
      onSave={(tags) =>
        callFunction('retagMessage', {
          messageId: message.id,
          addedTags: difference(tags, message.tags),
          removedTags: difference(message.tags, tags),
        })
      }
    />
  );
}
