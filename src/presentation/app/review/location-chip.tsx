import type { ReactElement } from 'react';
import { LOCATIONS, type StorageLocation } from '@domain/inventory/location';
import { showDialog } from '@presentation/base/feedback/dialog';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { Chip } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';

export function LocationChip({
  value,
  onChange,
}: {
  value: StorageLocation;
  onChange: (location: StorageLocation) => void;
}): ReactElement {
  const { isExtraNarrow } = useLayout();
  const label = strings.terms.locations[value];

  async function chooseLocation(): Promise<void> {
    const chosenLocation = await showDialog({
      title: strings.review.locationTitle,
      choices: LOCATIONS.map((location) => ({
        label: strings.terms.locations[location],
        value: location,
        ...(location === value ? { icon: 'checkmark' as const } : { variant: 'tonal' as const }),
      })),
    });
    if (chosenLocation) onChange(chosenLocation);
  }

  return (
    <Chip
      label={label}
      accessibilityLabel={strings.review.describeLocation(label)}
      trailingIcon={isExtraNarrow ? undefined : 'chevron-down'}
      onPress={chooseLocation}
    />
  );
}
