const SEAFOOD_GROUPS = ['fish', 'salmon', 'trout', 'tuna', 'sardine', 'shrimp', 'scallop'];

/** No food group of one list is added by choice to a dish that has a group of the other. */
const CONFLICTS: readonly (readonly [readonly string[], readonly string[]])[] = [
  [SEAFOOD_GROUPS, ['cheese', 'parmesan', 'apple', 'ham']],
  [['kimchi'], ['feta', 'parmesan', 'cabbage']],
  [['berry'], ['blueberry', 'strawberry', 'raspberry', 'blackberry']],
  [['banana'], ['watermelon', 'melon', 'grapefruit']],
  [['potato'], ['sweet potato', 'squash']],
  [['sweet potato'], ['squash']],
  [['ham'], ['chicken', 'black bean']],
  [['yogurt'], ['feta', 'avocado']],
  [['chili pepper'], ['red pepper flake']],
];

export function areGroupsInConflict(first: string, second: string): boolean {
  return CONFLICTS.some(
    ([left, right]) =>
      (left.includes(first) && right.includes(second)) || (left.includes(second) && right.includes(first)),
  );
}
