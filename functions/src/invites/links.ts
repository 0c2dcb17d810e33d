import { randomInt } from 'node:crypto';
import type { PageCursor } from '@domain/contracts/common';
import { DAY_MS } from '@domain/days';
import { getInviteStatus, INVITE_CODE_LENGTH, isDistinctiveCode } from '@domain/invites';
import { PAGE_SIZES } from '@domain/limits';
import { convertToTimestamp } from '@domain/primitives';
import { requireRole, runWithRole } from '../shared/access';
import { createRefusal, defineCallable } from '../shared/callable';
import { collections } from '../shared/database';
import { fetchPage } from '../shared/pagination';
import { buildInviteLink, fetchUseCount, parseInviteLink } from './linkDocuments';

const BASE62_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

/** Skips codes that resemble a word, which could not be found in a pasted message. */
export function generateInviteCode(): string {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    BASE62_ALPHABET.charAt(randomInt(BASE62_ALPHABET.length)),
  ).join('');
  return isDistinctiveCode(code) ? code : generateInviteCode();
}

export const createInviteLink = defineCallable('createInviteLink', async (request, caller) => {
  const { groupId, expiresInDays, maxUses } = request;
  const code = generateInviteCode();
  await runWithRole(caller, groupId, 'admin', (transaction) => {
    transaction.create(collections.inviteLinks.doc(code), {
      ...buildInviteLink(groupId, caller.userId),
      expiresAt: expiresInDays === null ? null : new Date(Date.now() + expiresInDays * DAY_MS),
      maxUses,
    });
  });
  return { code };
});

async function fetchInviteLinks(groupId: string, cursor: PageCursor | null) {
  const { documents, nextCursor } = await fetchPage(
    collections.inviteLinks.where('groupId', '==', groupId),
    { sortField: 'createdAt', direction: 'desc', pageSize: PAGE_SIZES.inviteLinks, cursor },
  );
  const items = await Promise.all(
    documents.map(async (document) => parseInviteLink(document, await fetchUseCount(document.id))),
  );
  return { items, nextCursor };
}

/** Looks only at the newest page of links. */
export async function findActiveInviteCode(groupId: string): Promise<string | null> {
  const { items } = await fetchInviteLinks(groupId, null);
  const now = convertToTimestamp(new Date());
  return items.find((link) => getInviteStatus(link, now) === 'active')?.code ?? null;
}

export const listInviteLinks = defineCallable('listInviteLinks', async (request, caller) => {
  await requireRole(caller, request.groupId, 'admin');
  return fetchInviteLinks(request.groupId, request.cursor);
});

export const revokeInviteLink = defineCallable(
  'revokeInviteLink',
  async ({ groupId, code }, caller) => {
    await runWithRole(caller, groupId, 'admin', async (transaction) => {
      const link = await transaction.get(collections.inviteLinks.doc(code));
      if (link.get('groupId') !== groupId) throw createRefusal('not found');
      transaction.update(link.ref, { revoked: true });
    });
    return {};
  },
);
