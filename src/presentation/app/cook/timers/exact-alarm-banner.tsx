import { useEffect, type ReactElement } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@presentation/base/hooks/use-services';
import { useSession } from '@presentation/base/hooks/use-session';
import { Banner } from '@presentation/base/widgets/banner';
import { Chip } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';

const ANDROID_14_API_LEVEL = 34;

/** These systems deny exact alarms by default, and can then delay a notification by minutes. */
export function needsExactAlarmPermission(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
}

/** Expo cannot read this permission, so the banner stays until the user has opened its setting once. */
export function ExactAlarmBanner(): ReactElement | null {
  const { timers } = useSession();
  const { hasOpenedAlarmSettings } = useServices();
  const isDismissed = useStore(hasOpenedAlarmSettings);

  // An alarm that was scheduled before the permission was granted stays inexact.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void timers.rescheduleAlarms();
    });
    return () => subscription.remove();
  }, [timers]);

  async function openAlarmSettings(): Promise<void> {
    await hasOpenedAlarmSettings.saveValue(true);
    await Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  }

  if (isDismissed) return null;
  return (
    <Banner
      tone="info"
      icon="alarm-outline"
      title={strings.cooking.exactAlarmTitle}
      message={strings.cooking.exactAlarmMessage}
      action={<Chip label={strings.cooking.allowExactAlarms} isSelected onPress={openAlarmSettings} />}
    />
  );
}
