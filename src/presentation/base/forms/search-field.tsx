import type { ReactElement } from 'react';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { strings } from '@presentation/i18n/strings';
import { TextInput } from './text-input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextInput
      label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            label={strings.common.clearSearch}
            icon="close-circle"
            variant="plain"
            color="muted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
