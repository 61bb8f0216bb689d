import type { ReactElement } from 'react';
import { Chip } from '@presentation/base/widgets/chip';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import type { GroupKey } from './use-shopping-groups';

interface GroupHeaderProps {
  groupKey: GroupKey;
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
