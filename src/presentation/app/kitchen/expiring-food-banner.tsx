import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFoodPicture } from '@domain/food/picture';
import { listUseSoonItems } from '@domain/inventory/freshness';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { useToday } from '@presentation/base/hooks/use-today';
import { BANNER_GRADIENT } from '@presentation/base/theme/colors';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Picture } from '@presentation/base/widgets/picture';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

export function ExpiringFoodBanner(): ReactElement | null {
  const navigation = useNavigation();
  const pictureCount = useLayout().isNarrow ? 2 : 3;
  const items = listUseSoonItems(
    useHousehold((snapshot) => snapshot.inventory),
    useToday(),
  );
  if (items.length === 0) return null;

  const title = strings.kitchen.describeUseSoon(items.length);
  return (
    <Pressable
      label={`${title}. ${strings.kitchen.useSoonHint}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Meals', params: { autoSearch: true } })}
      style={styles.target}
    >
      <LinearGradient
        colors={BANNER_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.banner}
      >
        <View style={styles.texts}>
          <Text variant="heading" color="onMedia">
            {title}
          </Text>
          <Text variant="caption" color="onMedia">
            {strings.kitchen.useSoonHint}
          </Text>
        </View>
        {items.slice(0, pictureCount).map((item) => (
          <Picture key={item.id} id={getFoodPicture(item.name)} size={34} />
        ))}
      </LinearGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.xl },
  banner: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.xl,
  },
  texts: { flex: 1 },
});
