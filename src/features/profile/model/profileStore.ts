import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { profileSchema, type Profile } from '@domain/profile';
import { TAG_LIST_LIMITS } from '@domain/tagList';
import { RefusalError } from '@/shared/api/errors';
import type { UserSession } from '@/shared/session/UserSession';
import { persistStore } from '@/shared/storage/persistStore';
import { createRequiredContext } from '@/shared/utils/createRequiredContext';
import { reportError } from '@/shared/utils/reportError';
import { setInterest, subscribeToProfile } from '../api/profileDocument';

const profileStateSchema = z.object({ profile: profileSchema.nullish() });

const useProfileStore = create<z.infer<typeof profileStateSchema>>(() => ({}));

/** Provided by the shell around every screen that comes after profile setup. */
export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');

/** Undefined while loading, and null before profile setup. */
export function useOptionalProfile(): Profile | null | undefined {
  return useProfileStore(({ profile }) => profile);
}

export function getProfile(): Profile {
  const { profile } = useProfileStore.getState();
  if (!profile) throw new Error('getProfile was called before the profile loaded');
  return profile;
}

export async function startProfileSync(session: UserSession): Promise<void> {
  await persistStore(session, 'profile', useProfileStore, profileStateSchema);
  session.addCleanup(
    subscribeToProfile(session.userId, {
      next: (profile) => useProfileStore.setState((state) => replaceEqualDeep(state, { profile })),
      error: reportError,
    }),
  );
}

export function observeInterests(
  session: UserSession,
  listener: (interests: string[]) => void,
): void {
  session.observeStore(useProfileStore, ({ profile }) => listener(profile?.interests ?? []));
}

export async function toggleInterest(tag: string): Promise<void> {
  const { id, interests } = getProfile();
  const { maxCount, error } = TAG_LIST_LIMITS.interests;
  const isFollowed = interests.includes(tag);
  if (!isFollowed && interests.length >= maxCount) throw new RefusalError('interest limit', error);
  await setInterest(id, tag, !isFollowed);
}
