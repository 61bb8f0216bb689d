import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StorageLocation } from '@domain/inventory/location';
import { SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { Card } from '@presentation/base/widgets/card';
import { Picture } from '@presentation/base/widgets/picture';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';

export function NothingFound({ location }: { location: StorageLocation }): ReactElement {
  const navigation = useNavigation<StackScreenProps<'Review'>['navigation']>();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Picture id="magnifier" size={52} />
        <View style={styles.texts}>
          <Text variant="heading" role="heading" aria-level={2}>
            {strings.review.emptyTitle}
          </Text>
          <Text variant="caption" color="muted">
            {strings.review.emptyMessage}
          </Text>
        </View>
      </View>
      <Button
        label={strings.snap.retake}
        icon="camera"
        onPress={() => navigation.replace('Snap', { location })}
      />
      <Button
        label={strings.snap.addManually}
        icon="add"
        variant="outline"
        onPress={() => navigation.replace('AddItem', { location })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1, gap: 2 },
});
