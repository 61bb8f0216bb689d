import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_PROFILE_SETTINGS } from '@domain/profile/profile';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { ProfileFields } from '@presentation/base/profile-form/profile-fields';
import { useSaveProfile } from '@presentation/base/profile-form/use-save-profile';
import { SPACE } from '@presentation/base/theme/tokens';
import { BrandMark } from '@presentation/base/widgets/brand-mark';
import { Button } from '@presentation/base/widgets/button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

export function OnboardingScreen(): ReactElement {
  const saveProfile = useSaveProfile();
  const [settings, setSettings] = useState(DEFAULT_PROFILE_SETTINGS);

  return (
    <Screen
      header={
        <View style={styles.header}>
          <BrandMark />
        </View>
      }
      footer={<Button label={strings.common.save} onPress={() => saveProfile(settings)} />}
    >
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Text variant="title" role="heading">
            {strings.account.onboardingTitle}
          </Text>
          <Text color="muted">{strings.account.onboardingMessage}</Text>
        </View>
        <ProfileFields value={settings} onChange={setSettings} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.lg },
  introduction: { gap: SPACE.xs },
});
