import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@presentation/base/forms/field';
import { TextInput } from '@presentation/base/forms/text-input';
import { SPACE } from '@presentation/base/theme/tokens';
import { strings } from '@presentation/i18n/strings';
import type { RecipeForm } from '../use-recipe-form';
import { AUTO_GROW_PROPS } from '@presentation/base/forms/auto-grow-props';

const ERROR_MESSAGES: Readonly<Record<string, string>> = strings.recipeForm.stepErrors;

interface StepInputProps {
  control: RecipeForm['control'];
  name: `steps.${number}.text`;
  label: string;
}

export function StepInput({ control, name, label }: StepInputProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <View style={styles.field}>
      <TextInput
        {...AUTO_GROW_PROPS}
        label={label}
        value={value}
        onChangeText={onChange}
        isInvalid={invalid}
      />
      <FieldError message={error?.message && ERROR_MESSAGES[error.message]} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6, marginBottom: SPACE.xs } });
