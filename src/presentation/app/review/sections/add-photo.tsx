import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { OfflineBanner } from '@presentation/base/widgets/offline-banner';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

export function AddPhoto({ hasPhoto }: { hasPhoto: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <Text variant="caption" color="muted" align="center">
        {hasPhoto ? strings.review.photoHint : strings.review.photoGone}
      </Text>
      <OfflineBanner message={strings.review.offline} />
      <Button
        label={strings.review.addPhoto}
        icon="camera-outline"
        variant="tonal"
        disabled={!useIsOnline()}
        onPress={() => navigation.navigate('Snap')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.md, paddingTop: SPACE.lg } });
