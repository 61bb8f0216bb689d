import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { TONE_COLORS } from '@presentation/base/theme/colors';
import { useTheme } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface MenuRowProps {
  title: string;
  subtitle: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
}

/** A row of a RowCard that leads somewhere or starts an action. */
export function MenuRow({
  title,
  subtitle,
  icon,
  trailingIcon,
  isDestructive = false,
  ...props
}: MenuRowProps): ReactElement {
  const { colors } = useTheme();
  const { isExtraNarrow } = useLayout();
  const tone = TONE_COLORS[isDestructive ? 'danger' : 'primary'];

  return (
    <Pressable {...props} label={`${title}, ${subtitle}`} style={styles.row}>
      {icon && !isExtraNarrow && (
        <View style={[styles.tile, { backgroundColor: colors[tone.fill] }]}>
          <Icon name={icon} color={tone.text} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} color="muted" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  tile: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
  texts: { flex: 1 },
});
