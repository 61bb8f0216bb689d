import { strings } from '@presentation/i18n/strings';
import { useIsOnline } from './use-services';

/** Appends the offline status to `subtitle`. Unlike a banner, it moves no row when connectivity changes. */
export function useOfflineSubtitle(subtitle: string): string {
  return useIsOnline() ? subtitle : `${subtitle} · ${strings.common.offline}`;
}
