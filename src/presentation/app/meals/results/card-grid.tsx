import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@presentation/base/theme/tokens';

const TWO_COLUMN_WIDTH = 640;
const CELL_PADDING = SPACE.md / 2;

export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= TWO_COLUMN_WIDTH ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (card) => (
        <View style={[styles.cell, { width: cellWidth }]}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
