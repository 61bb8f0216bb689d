import { Platform, type KeyboardTypeOptions } from 'react-native';

/** A keypad with digits, both decimal separators and the slash of "1/4", which "decimal-pad" lacks. */
export const QUANTITY_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'phone-pad',
  default: 'default',
});
