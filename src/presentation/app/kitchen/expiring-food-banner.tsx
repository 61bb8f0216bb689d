import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getFoodPicture } from '@domain/food/picture';
import { listUseSoonItems } from '@domain/inventory/freshness';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useToday } from '@presentation/base/hooks/use-today';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { GradientBanner } from '@presentation/base/widgets/gradient-banner';
import { Picture } from '@presentation/base/widgets/picture';
import { Pressable } from '@presentation/base/widgets/pressable';
import { strings } from '@presentation/i18n/strings';

export function ExpiringFoodBanner(): ReactElement | null {
  const navigation = useNavigation();
  const pictureCount = useLayout().isNarrow ? 2 : 3;
  const items = listUseSoonItems(
    useFocusedHousehold((snapshot) => snapshot.inventory),
    useToday(),
  );
  if (items.length === 0) return null;

  const title = strings.kitchen.describeUseSoon(items.length);
  const hint = strings.kitchen.describeUseSoonHint(items.length);
  return (
    <Pressable
      label={`${title}. ${hint}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Meals', params: { autoSearch: true } })}
      style={styles.target}
    >
      <GradientBanner title={title} message={hint} style={styles.banner}>
        {items.slice(0, pictureCount).map((item) => (
          <Picture key={item.id} id={getFoodPicture(item.name)} size={34} />
        ))}
      </GradientBanner>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.xl },
  banner: { minHeight: 70, paddingVertical: SPACE.md },
});
