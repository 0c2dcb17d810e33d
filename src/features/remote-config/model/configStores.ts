import { create } from 'zustand';
import { flagsSchema } from '@domain/flags';
import { microAppsSchema } from '@domain/microApps';
import type { UserSession } from '@/shared/session/UserSession';
import { persistStore } from '@/shared/storage/persistStore';
import { subscribeToConfig } from '../api/configDocuments';

export const useFlags = create(() => flagsSchema.parse({}));

export const useMicroApps = create(() => microAppsSchema.parse({}));

export async function startConfigSync(session: UserSession): Promise<void> {
  await persistStore(session, 'flags', useFlags, flagsSchema);
  session.addCleanup(subscribeToConfig('flags', flagsSchema, useFlags.setState));
  session.addCleanup(subscribeToConfig('microApps', microAppsSchema, useMicroApps.setState));
}
