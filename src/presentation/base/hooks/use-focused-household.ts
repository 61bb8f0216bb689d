import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useCallback, useSyncExternalStore } from 'react';
import type { HouseholdSnapshot } from '@domain/household/household-repository';
import { useSession } from './use-session';

/** Like useHousehold, but a change does not render the screen again until it is focused. */
export function useFocusedHousehold<Selection>(
  select: (snapshot: HouseholdSnapshot) => Selection,
): Selection {
  const { household } = useSession();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? household.subscribe(listener) : noop),
    [household, isFocused],
  );
  return useSyncExternalStore(subscribe, () => select(household.getState()));
}
