import type { ReactElement } from 'react';
import { formatFoodName } from '@domain/food/inflect-name';
import { getFoodPicture } from '@domain/food/picture';
import { Chip } from './chip';

interface FoodChipProps {
  name: string;
  /** Returns the accessible name, such as "Add Milk". */
  describeAction: (displayName: string) => string;
  onSelect: (name: string) => void;
}

export function FoodChip({ name, describeAction, onSelect }: FoodChipProps): ReactElement {
  const displayName = formatFoodName(name);
  return (
    <Chip
      label={displayName}
      accessibilityLabel={describeAction(displayName)}
      picture={getFoodPicture(name)}
      onPress={() => onSelect(name)}
    />
  );
}
