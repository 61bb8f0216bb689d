import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { parseLocalDate, toLocalDate } from '@domain/calendar/local-date';
import { useTheme } from '@presentation/base/theme/theme';
import { Icon } from '@presentation/base/widgets/icon';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { formatDate } from '@presentation/i18n/format-date';
import { strings } from '@presentation/i18n/strings';
import type { DateInputProps } from './date-input-props';
import { useInputFrameStyles } from './input-frame';

/** Opens the system's calendar: inline on iOS, and as a dialog on Android. */
export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useInputFrameStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatDate(value, 'full') : strings.common.chooseDate;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectDate(date: Date): void {
    // iOS also reports a change of month or year, so its calendar stays open until it is toggled.
    if (Platform.OS === 'android') setIsOpen(false);
    onChange(toLocalDate(date));
  }

  return (
    <>
      <Pressable
        label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[styles.frame, isOpen && styles.focused]}
      >
        <Icon name="calendar-outline" color="muted" />
        <Text variant="input" color={value ? 'text' : 'muted'}>
          {valueText}
        </Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={value ? parseLocalDate(value) : new Date()}
          themeVariant={scheme}
          accentColor={colors.primary}
          onValueChange={(_event, date) => selectDate(date)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
