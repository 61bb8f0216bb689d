import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScanSession } from '@domain/scan/scan-session';
import { ChipRow } from '@presentation/base/widgets/chip';
import { FoodChip } from '@presentation/base/widgets/food-chip';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import { useUsualNames } from '../use-usual-names';

export function UsualFoods({
  session,
  onAdd,
}: {
  session: ScanSession;
  onAdd: (name: string) => void;
}): ReactElement | null {
  const names = useUsualNames(session);
  if (names.length === 0) return null;

  return (
    <View>
      <SectionHeader title={strings.review.usuallyHere} />
      <ChipRow>
        {names.map((name) => (
          <FoodChip key={name} name={name} describeAction={strings.common.describeAdd} onSelect={onAdd} />
        ))}
      </ChipRow>
    </View>
  );
}
