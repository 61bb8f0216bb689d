import type { ReactElement } from 'react';
import type { Aisle } from '@domain/food/food';
import { Chip } from '@presentation/base/widgets/chip';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';

interface GroupHeaderProps {
  groupKey: Aisle | 'checked';
  onClearChecked: () => void;
}

export function GroupHeader({ groupKey, onClearChecked }: GroupHeaderProps): ReactElement {
  if (groupKey !== 'checked') return <SectionHeader title={strings.shopping.aisles[groupKey]} />;
  return (
    <SectionHeader
      title={strings.shopping.checked}
      action={<Chip label={strings.shopping.clearChecked} onPress={onClearChecked} />}
    />
  );
}
