import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import type { TabParams } from '@presentation/navigation/routes';

/** Calls `onSearch` once for each navigation that sets the `autoSearch` parameter, unless offline. */
export function useAutoSearch(onSearch: () => void): void {
  const navigation = useNavigation<NavigationProp<TabParams, 'Meals'>>();
  const isRequested = useRoute<RouteProp<TabParams, 'Meals'>>().params?.autoSearch;
  const isOnline = useIsOnline();

  const handleRequest = useEffectEvent(() => {
    navigation.setParams({ autoSearch: undefined });
    if (isOnline) onSearch();
  });
  useEffect(() => {
    if (isRequested) handleRequest();
  }, [isRequested]);
}
