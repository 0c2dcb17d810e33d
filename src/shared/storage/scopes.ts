import AsyncStorage from '@react-native-async-storage/async-storage';
import { ScopedStorage } from './ScopedStorage';

/** State that belongs to the device and outlives a sign-in. */
export const deviceStorage = new ScopedStorage(AsyncStorage, 'device');

export function createUserStorage(userId: string): ScopedStorage {
  return new ScopedStorage(AsyncStorage, `user:${userId}`);
}

/** An expired sign-in keeps its unsent messages, but only until a different user signs in. */
export async function eraseOtherUsers(userId: string): Promise<void> {
  const allUsersStorage = new ScopedStorage(AsyncStorage, 'user');
  const names = await allUsersStorage.listEntryNames();
  await allUsersStorage.removeEntries(names.filter((name) => !name.startsWith(`${userId}:`)));
}
