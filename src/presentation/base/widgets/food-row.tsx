import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFoodName } from '@domain/food/inflect-name';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { AmountPill, Badge } from './badge';
import { FoodTile } from './picture';
import { Pressable } from './pressable';
import { Text } from './text';

interface FoodRowProps {
  name: string;
  /** Badges and captions under the name. */
  details?: ReactNode;
  amount?: string;
  hasStrikethrough?: boolean;
  /** Controls beside the row's own touch target, such as a checkbox or a stepper. */
  leading?: ReactNode;
  trailing?: ReactNode;
  action?: { label: string; onPress: () => void };
}

/** The row that every list of foods uses: picture, name, details and amount. */
export function FoodRow({
  name,
  details,
  amount = '',
  hasStrikethrough = false,
  leading,
  trailing,
  action,
}: FoodRowProps): ReactElement {
  const { isExtraNarrow } = useLayout();
  const contentStyle = [styles.content, !leading && styles.startInset, !trailing && styles.endInset];
  const content = (
    <>
      {!isExtraNarrow && <FoodTile name={name} />}
      <View style={styles.texts}>
        <Text variant="rowTitle" style={hasStrikethrough && styles.strikethrough}>
          {formatFoodName(name)}
        </Text>
        {details ? <View style={styles.details}>{details}</View> : null}
        {isExtraNarrow && amount !== '' && <Badge label={amount} />}
      </View>
      {!isExtraNarrow && <AmountPill label={amount} />}
    </>
  );

  return (
    <View style={styles.row}>
      {leading}
      {action ? (
        <Pressable {...action} style={contentStyle}>
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  startInset: { paddingLeft: SPACE.md },
  endInset: { paddingRight: SPACE.md },
  texts: { flex: 1, gap: 2 },
  strikethrough: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2, paddingRight: 6 },
});
