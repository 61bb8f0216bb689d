import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { PlanContent } from '@domain/plan/resolve-plan-entry';
import { composeCoverArt } from '@presentation/base/recipes/cover-art';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Icon } from '@presentation/base/widgets/icon';
import { Picture } from '@presentation/base/widgets/picture';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

interface SlotCellProps {
  positionLabel: string;
  /** Null for an empty slot. */
  content: PlanContent | null;
  /** The slot's name, for a layout without column headings. */
  caption: string | null;
  titleLineCount: number;
  isCooked: boolean;
  hasMenu: boolean;
  isSelected: boolean;
  isDropTarget: boolean;
  onPress: () => void;
  onLongPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function SlotCell({
  positionLabel,
  content,
  caption,
  titleLineCount,
  isCooked,
  hasMenu,
  isSelected,
  isDropTarget,
  onPress,
  onLongPress,
  style,
}: SlotCellProps): ReactElement {
  const styles = useStyles();
  const captionText = caption !== null && (
    <Text variant="caption" color="muted">
      {caption}
    </Text>
  );

  if (content === null) {
    return (
      <Pressable
        label={strings.plan.describeSlot(positionLabel, strings.plan.emptySlot)}
        onPress={onPress}
        // A long press empties the cell while it is held. Without a handler, its release would be a press.
        onLongPress={onLongPress}
        style={[styles.cell, styles.empty, isDropTarget && styles.dropTarget, style]}
      >
        {captionText}
        <Icon name="add" color={isDropTarget ? 'primary' : 'muted'} />
      </Pressable>
    );
  }

  const title = content.type === 'recipe' ? content.recipe.title : content.text;
  return (
    <Pressable
      label={strings.plan.describeSlot(positionLabel, isCooked ? strings.plan.describeCooked(title) : title)}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.cell, styles.filled, isSelected && styles.selected, style]}
    >
      {captionText}
      {content.type === 'recipe' ? (
        <Picture id={composeCoverArt(content.recipe).dishPicture} size={28} />
      ) : (
        <Icon name="create-outline" color="muted" />
      )}
      <Text variant="badge" align="center" numberOfLines={titleLineCount} style={styles.title}>
        {title}
      </Text>
      {isCooked && (
        <View style={styles.cookedIndicator}>
          <Icon name="checkmark-circle" color="primary" />
        </View>
      )}
      {hasMenu && (
        <View style={styles.menuIndicator}>
          <Icon name="ellipsis-horizontal-circle-sharp" color="primary" />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  cell: {
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    userSelect: 'none',
  },
  empty: { borderStyle: 'dashed', borderColor: colors.line },
  dropTarget: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
  filled: { borderColor: colors.surface, backgroundColor: colors.surface, boxShadow: shadows.card },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primary}` },
  title: { maxWidth: '100%', lineHeight: 14 },
  cookedIndicator: { position: 'absolute', top: 2, left: 2 },
  menuIndicator: { position: 'absolute', top: 2, right: 2 },
}));
