import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import type { User } from '@domain/account/auth-service';

const STORAGE_KEY = 'auth/cached-user';

const userSchema = z.object({
  id: z.string().min(1),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
});

/** Returns null when no user is cached or the entry is unreadable. */
export async function readCachedUser(): Promise<User | null> {
  try {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return json === null ? null : userSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Removes the entry when `user` is null. Never rejects, since the SDK's session remains authoritative. */
export async function writeCachedUser(user: User | null): Promise<void> {
  try {
    if (user === null) await AsyncStorage.removeItem(STORAGE_KEY);
    else await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(user));
  } catch (error) {
    console.warn(`Failed to write "${STORAGE_KEY}".`, error);
  }
}
