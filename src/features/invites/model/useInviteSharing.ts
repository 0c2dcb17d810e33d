import { buildInviteUrl } from '@domain/invites';
import { useServices } from '@/shared/services/ServicesContext';
import { shareText } from '@/shared/utils/shareText';

export function useInviteSharing(code: string, groupName: string) {
  const url = buildInviteUrl(useServices().settings.SITE_URL, code);
  return { url, shareInvite: () => void shareText(`Join ${groupName} on Tagora: ${url}`) };
}
