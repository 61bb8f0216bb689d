import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, showErrorToast } from '@presentation/base/feedback/toast';
import { useServices } from '@presentation/base/hooks/use-services';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { SPACE } from '@presentation/base/theme/tokens';
import { BrandMark } from '@presentation/base/widgets/brand-mark';
import { Button } from '@presentation/base/widgets/button';
import { OfflineBanner } from '@presentation/base/widgets/offline-banner';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { FridgeIllustration } from './fridge-illustration';

export function SignInScreen(): ReactElement {
  const { auth } = useServices().adapters;
  const insets = useSafeAreaInsets();
  const { isExtraNarrow } = useLayout();
  const [isBusy, setIsBusy] = useState(false);

  async function signIn(): Promise<void> {
    hideToast();
    setIsBusy(true);
    const result = await auth.signIn();
    setIsBusy(false);
    if (!result.ok) showErrorToast(strings.account.signInFailures[result.failure]);
  }

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={[styles.content, { paddingTop: insets.top + SPACE.xxl }]}>
        <BrandMark />
        {!isExtraNarrow && <FridgeIllustration />}
        <View style={styles.group}>
          <Text variant="display" role="heading">
            {strings.common.tagline}
          </Text>
          <Text color="muted">{strings.account.pitch}</Text>
        </View>
        <View style={styles.group}>
          <OfflineBanner message={strings.account.signInOffline} />
          <Button label={strings.account.signIn} icon="logo-google" isBusy={isBusy} onPress={signIn} />
          <Text variant="caption" color="muted" align="center">
            {strings.account.privacy}
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.xxl,
    paddingHorizontal: SPACE.xxl,
  },
  group: { gap: 10 },
});
