import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { HouseholdSnapshot } from '@domain/household/household-repository';
import { useSession } from './use-session';

/** Like useHousehold, but a change does not render the screen again until it is focused. */
export function useFocusedHousehold<Selection>(
  select: (snapshot: HouseholdSnapshot) => Selection,
): Selection {
  const { household } = useSession();
  // useIsFocused would render the caller on every focus change, even with unchanged data.
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromHousehold = household.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromHousehold();
      };
    },
    [household, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(household.getState()));
}
