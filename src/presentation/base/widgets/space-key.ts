/** Phones activate every role with the space key already. */
export function createSpaceKeyProps(_onPress: () => void): object {
  return {};
}
