import type { TextInputProps } from 'react-native';

/** Makes an input as tall as its text, so that only the page scrolls. */
export const AUTO_GROW_PROPS: TextInputProps = {
  multiline: true,
  scrollEnabled: false,
  textAlignVertical: 'top',
};
