import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { useDiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useProfile } from '@presentation/base/hooks/use-session';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { ProfileFields } from '@presentation/base/profile-form/profile-fields';
import { useSaveProfile } from '@presentation/base/profile-form/use-save-profile';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';

export function ProfileScreen({ navigation }: StackScreenProps<'Profile'>): ReactElement {
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const [settings, setSettings] = useState(profile);
  const allowLeaving = useDiscardGuard(!isEqual(settings, profile));

  async function saveAndLeave(): Promise<void> {
    if (!(await saveProfile(settings)) || !navigation.isFocused()) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={strings.screenTitles.Profile} />}
      footer={<Button label={strings.common.save} onPress={saveAndLeave} />}
    >
      <ScreenScrollView>
        <ProfileFields value={settings} onChange={setSettings} />
      </ScreenScrollView>
    </Screen>
  );
}
