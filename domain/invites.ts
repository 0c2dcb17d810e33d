import { z } from 'zod';
import { timestampSchema } from './primitives';
import { stripInvisibleCharacters } from './text';

export const APP_SCHEME = 'tagora';
export const INVITE_CODE_LENGTH = 10;

export const inviteCodeSchema = z.string().regex(/^[A-Za-z0-9]{10}$/, 'Invalid invite code');

export const inviteLinkSchema = z.object({
  code: inviteCodeSchema,
  groupId: z.string(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema.nullable(),
  maxUses: z.int().nullable(),
  uses: z.int(),
  revoked: z.boolean(),
});
export type InviteLink = z.infer<typeof inviteLinkSchema>;

type InviteStatus = 'active' | 'revoked' | 'expired' | 'exhausted';

export function getInviteStatus(link: InviteLink, now: number): InviteStatus {
  if (link.revoked) return 'revoked';
  if (link.expiresAt !== null && link.expiresAt <= now) return 'expired';
  if (link.maxUses !== null && link.uses >= link.maxUses) return 'exhausted';
  return 'active';
}

export function buildInviteUrl(siteUrl: string, code: string): string {
  return `${siteUrl}/join/${code}`;
}

export function findInviteCodeInUrl(text: string): string | null {
  return /\/join\/([A-Za-z0-9]{10})(?![A-Za-z0-9])/i.exec(text)?.[1] ?? null;
}

/** Whether a 10-character token differs from an ordinary word such as "Invitation". */
export function isDistinctiveCode(token: string): boolean {
  return !/^(?:[A-Z]?[a-z]+|[A-Z]+|\d+)$/.test(token);
}

/** Finds the code in a link, on its own, or anywhere in a pasted message. */
export function extractInviteCode(text: string): string | null {
  const visibleText = stripInvisibleCharacters(text.normalize('NFKC'));
  const tokens = visibleText.match(/[A-Za-z0-9]+/g) ?? [];
  const standaloneCode = tokens.find(
    (token) =>
      token.length === INVITE_CODE_LENGTH && (tokens.length === 1 || isDistinctiveCode(token)),
  );
  return findInviteCodeInUrl(visibleText) ?? standaloneCode ?? null;
}
