import { parseDocument } from '@domain/documents';
import { channelSchema, type Channel } from '@domain/group';
import { LIMITS } from '@domain/limits';
import { toSearchKey } from '@domain/text';
import type { QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import { runWithRole } from '../shared/access';
import { createRefusal, defineCallable } from '../shared/callable';
import { collections } from '../shared/database';

export function buildChannel(groupId: string, name: string, createdBy: string) {
  return { groupId, name, createdBy, archived: false };
}

export function queryChannels(groupId: string) {
  return collections.channels.where('groupId', '==', groupId);
}

export function parseChannels({ docs }: QuerySnapshot): Channel[] {
  return docs.map((document) => parseDocument(channelSchema, document));
}

async function readChannels(transaction: Transaction, groupId: string): Promise<Channel[]> {
  return parseChannels(await transaction.get(queryChannels(groupId)));
}

/** The group's channels other than `channelId`, which must belong to the group. */
async function readOtherChannels(transaction: Transaction, groupId: string, channelId: string) {
  const channels = await readChannels(transaction, groupId);
  if (!channels.some(({ id }) => id === channelId)) throw createRefusal('not found');
  return channels.filter(({ id }) => id !== channelId);
}

function requireUniqueName(channels: Channel[], name: string): void {
  if (channels.some((channel) => toSearchKey(channel.name) === toSearchKey(name))) {
    throw createRefusal('channel exists');
  }
}

export const createChannel = defineCallable('createChannel', async ({ groupId, name }, caller) => {
  const channelRef = collections.channels.doc();
  await runWithRole(caller, groupId, 'admin', async (transaction) => {
    const channels = await readChannels(transaction, groupId);
    if (channels.length >= LIMITS.channelsPerGroup) throw createRefusal('channel limit');
    requireUniqueName(channels, name);
    transaction.create(channelRef, buildChannel(groupId, name, caller.userId));
  });
  return { channelId: channelRef.id };
});

export const renameChannel = defineCallable('renameChannel', async (request, caller) => {
  const { groupId, channelId, name } = request;
  await runWithRole(caller, groupId, 'admin', async (transaction) => {
    requireUniqueName(await readOtherChannels(transaction, groupId, channelId), name);
    transaction.update(collections.channels.doc(channelId), { name });
  });
  return {};
});

export const archiveChannel = defineCallable('archiveChannel', async (request, caller) => {
  const { groupId, channelId, archived } = request;
  await runWithRole(caller, groupId, 'admin', async (transaction) => {
    const otherChannels = await readOtherChannels(transaction, groupId, channelId);
    if (archived && otherChannels.every((channel) => channel.archived)) {
      throw createRefusal('last channel');
    }
    transaction.update(collections.channels.doc(channelId), { archived });
  });
  return {};
});
