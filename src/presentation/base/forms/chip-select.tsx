import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@presentation/base/widgets/chip';

interface ChipOptions<Option> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
}

interface ChipSelectProps<Option> extends ChipOptions<Option> {
  value: Option | null;
  onChange: (option: Option) => void;
}

export function ChipSelect<Option>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChipSelectProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

interface ChipMultiSelectProps<Option> extends ChipOptions<Option> {
  values: readonly Option[];
  onChange: (options: Option[]) => void;
}

export function ChipMultiSelect<Option>({
  label,
  options,
  getOptionLabel,
  values,
  onChange,
}: ChipMultiSelectProps<Option>): ReactElement {
  function toggleOption(toggledOption: Option): void {
    const nextValues = xor(values, [toggledOption]);
    onChange(options.filter((option) => nextValues.includes(option)));
  }

  return (
    <View role="group" aria-label={label}>
      <ChipRow>
        {options.map((option) => {
          const isSelected = values.includes(option);
          return (
            <Chip
              key={String(option)}
              role="checkbox"
              label={getOptionLabel(option)}
              icon={isSelected ? 'checkmark' : 'add'}
              isSelected={isSelected}
              onPress={() => toggleOption(option)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
