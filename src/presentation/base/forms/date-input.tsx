import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { parseLocalDate, toLocalDate } from '@domain/calendar/local-date';
import { useToday } from '@presentation/base/hooks/use-today';
import { useTheme } from '@presentation/base/theme/theme';
import { Icon } from '@presentation/base/widgets/icon';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { formatDate } from '@presentation/i18n/format-date';
import { strings } from '@presentation/i18n/strings';
import type { DateInputProps } from './date-input-props';
import { useRevealField } from './form-scroll-view';
import { useInputFrameStyles } from './input-frame';

/** Opens the system's calendar: inline on iOS, and as a dialog on Android. */
export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useInputFrameStyles();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const calendarRef = useRef<View>(null);
  const revealCalendar = useRevealField(calendarRef, isOpen);
  const valueText = value ? formatDate(value, 'full') : strings.common.chooseDate;

  const selectedDate = parseLocalDate(value ?? today);

  function selectDate(_event: unknown, date: Date): void {
    onChange(toLocalDate(date));
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // The component form would reset the dialog's selection on every render.
      DateTimePickerAndroid.open({ mode: 'date', value: selectedDate, onValueChange: selectDate });
      return;
    }
    // The calendar always has a selection, and reports no tap on the day that is already selected.
    if (!isOpen && value === null) onChange(today);
    setIsOpen(!isOpen);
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
        <View ref={calendarRef} onLayout={revealCalendar}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={selectedDate}
            themeVariant={scheme}
            accentColor={colors.primary}
            onValueChange={selectDate}
          />
        </View>
      )}
    </>
  );
}
