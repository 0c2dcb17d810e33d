import { buildMessageFields } from '@domain/message';

export const TEST_AUTHOR = { authorId: 'author', authorName: 'Asha', city: null, cityKey: null };

export function buildInput(text, fields = {}) {
  return { groupId: 'group', channelId: 'general', parentId: null, mentions: [], text, ...fields };
}

export function buildMessage({ text = 'Hello', ...fields } = {}) {
  return {
    ...buildMessageFields(buildInput(text), TEST_AUTHOR),
    id: 'message',
    createdAt: 1,
    ...fields,
  };
}
