import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Session } from '@application/session/session';
import type { HouseholdSnapshot } from '@domain/household/household-repository';
import { DEFAULT_PROFILE_SETTINGS, type ProfileSettings } from '@domain/profile/profile';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession() requires a SessionContext provider');
  return session;
}

/** `select` must return a stable value, such as one collection; derive anything else with useMemo. */
export function useHousehold<Selection>(select: (snapshot: HouseholdSnapshot) => Selection): Selection {
  return useStore(useSession().household, select);
}

/** Returns the defaults until onboarding has saved a profile. */
export function useProfile(): ProfileSettings {
  return useHousehold((snapshot) => snapshot.profile[0] ?? DEFAULT_PROFILE_SETTINGS);
}
