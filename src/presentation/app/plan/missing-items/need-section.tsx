import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '@presentation/base/widgets/card';
import { Chip } from '@presentation/base/widgets/chip';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import { NeedRow } from './need-row';
import type { NeedGroup, NeedSelection } from './use-need-selection';

interface NeedSectionProps {
  group: NeedGroup;
  selection: NeedSelection;
}

export function NeedSection({ group: { category, needs }, selection }: NeedSectionProps): ReactElement {
  const title = strings.plan.needs.sections[category];
  const hasToggle = category === 'past' || category === 'shortfall';
  const hasSelection = needs.some((need) => selection.selectedNeeds.includes(need));
  const toggleLabel = hasSelection ? strings.plan.needs.deselectAll : strings.plan.needs.selectAll;

  return (
    <View role="group" aria-label={title}>
      <SectionHeader
        title={title}
        action={
          hasToggle && (
            <Chip
              label={toggleLabel}
              accessibilityLabel={`${toggleLabel}: ${title}`}
              onPress={() => selection.setSelected(needs, !hasSelection)}
            />
          )
        }
      />
      <RowCard>
        {needs.map((need) => (
          <NeedRow
            key={need.key}
            need={need}
            category={category}
            isSelected={selection.selectedNeeds.includes(need)}
            onChange={selection.setSelected}
          />
        ))}
      </RowCard>
    </View>
  );
}
