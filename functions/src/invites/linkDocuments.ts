import { parseDocument } from '@domain/documents';
import { inviteLinkSchema, type InviteLink } from '@domain/invites';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { collections } from '../shared/database';

const storedLinkSchema = inviteLinkSchema.omit({ code: true, uses: true });

export function buildInviteLink(groupId: string, createdBy: string) {
  return {
    groupId,
    createdBy,
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: null,
    maxUses: null,
    revoked: false,
  };
}

export function parseInviteLink(snapshot: DocumentSnapshot, uses: number): InviteLink {
  return { ...parseDocument(storedLinkSchema, snapshot), code: snapshot.id, uses };
}

/** Joins increment this document without reading it, so concurrent joins do not contend. */
export function getUsageRef(code: string) {
  return collections.inviteLinks.doc(code).collection('usage').doc('total');
}

export async function fetchUseCount(code: string): Promise<number> {
  const usage = await getUsageRef(code).get();
  return Number(usage.get('uses') ?? 0);
}

/** Each join on a capped link creates one document here, with an id from 0 to `maxUses` - 1. */
export function getSeatsCollection(code: string) {
  return collections.inviteLinks.doc(code).collection('seats');
}
