import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { FloatingButton, FloatingButtons } from '@presentation/base/widgets/floating-buttons';
import { strings } from '@presentation/i18n/strings';

export function FloatingActions(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <FloatingButtons>
      <FloatingButton
        label={strings.common.add}
        icon="add"
        variant="outline"
        onPress={() => navigation.navigate('AddItem')}
      />
      <FloatingButton
        label={strings.kitchen.snap}
        icon="camera"
        disabled={!isOnline}
        onPress={() => navigation.navigate('Snap')}
      />
    </FloatingButtons>
  );
}
