import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { BrandMark } from '@presentation/base/widgets/brand-mark';
import { Icon } from '@presentation/base/widgets/icon';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

const RAIL_WIDTH = 216;

const TABS = [
  { name: 'Kitchen', icon: 'file-tray-stacked' },
  { name: 'Meals', icon: 'restaurant' },
  { name: 'Plan', icon: 'calendar' },
  { name: 'Shopping', icon: 'cart' },
  { name: 'Saved', icon: 'heart' },
] as const;

/** A bottom bar on a phone, and a side rail in a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useLayout();
  const insetStyle = isWide
    ? {
        width: RAIL_WIDTH + insets.left,
        paddingTop: insets.top + SPACE.xl,
        paddingLeft: insets.left + SPACE.md,
      }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  function selectTab(name: string): void {
    // useScrollToTop listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[isWide ? styles.rail : styles.bar, insetStyle]}>
      {isWide && (
        <View style={styles.brand}>
          <BrandMark />
        </View>
      )}
      <View role="tablist" style={isWide ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              label={strings.screenTitles[name]}
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={isWide ? [styles.railTab, isSelected && styles.selectedRailTab] : styles.barTab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text
                variant={isWide ? 'label' : 'badge'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {strings.screenTitles[name]}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  rail: {
    gap: SPACE.xxl,
    paddingHorizontal: SPACE.md,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.surface,
  },
  railTabs: { gap: SPACE.xs },
  railTab: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.lg,
  },
  selectedRailTab: { backgroundColor: colors.primaryFill },
  brand: { paddingHorizontal: SPACE.sm },
}));
