/** react-native-web activates only buttons with the space key; checkboxes, radios and tabs need it too. */
export function createSpaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
