import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '@presentation/i18n/strings';
import { Text } from './text';

export function BrandMark(): ReactElement {
  return (
    <View style={styles.mark}>
      <Image
        source={require('@assets/brand/icon.png')}
        style={styles.icon}
        accessibilityLabel=""
        aria-hidden
      />
      <Text variant="title" color="primary" maxFontSizeMultiplier={1}>
        {strings.common.appName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  icon: { width: 38, height: 38, borderRadius: 10 },
});
