import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Card } from '@presentation/base/widgets/card';
import { Skeleton, SkeletonBlock } from '@presentation/base/widgets/skeleton';
import { CardGrid } from './card-grid';

const CARD_COUNT = 4;

export function MealsSkeleton({ label }: { label: string }): ReactElement {
  return (
    <Skeleton label={label}>
      <View style={styles.header}>
        <SkeletonBlock height={16} width="45%" />
      </View>
      <CardGrid>
        {range(CARD_COUNT).map((index) => (
          <Card key={index} style={styles.card}>
            <SkeletonBlock height={108} />
            <SkeletonBlock height={18} width="70%" />
            <SkeletonBlock height={12} width="50%" />
            <SkeletonBlock height={6} />
          </Card>
        ))}
      </CardGrid>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.xxl, paddingBottom: SPACE.xs },
  card: { borderRadius: RADIUS.xl },
});
