import { findFood } from './find-food';

const HAS_ALTERNATIVES = /\bor\b|[a-z] ?\/ ?[a-z]/i;
const ALTERNATIVE_SEPARATORS = /\band\/or\b|\bor\b|[,()/]/i;

/** Completes "chicken" with the last words of "vegetable stock", when that names a food. */
function appendSharedSuffix(alternative: string, lastAlternative: string): string {
  const words = lastAlternative.split(/\s+/);
  const candidates = words.slice(1).map((_, index) => [alternative, ...words.slice(index + 1)].join(' '));
  return candidates.find(findFood) ?? alternative;
}

/** Completes "broth" with the first words of "chicken stock", when both then name the same food. */
function prependSharedPrefix(alternative: string, firstAlternative: string): string {
  const candidate = [...firstAlternative.split(/\s+/).slice(0, -1), alternative].join(' ');
  const food = findFood(candidate);
  const isSynonym = food !== null && food === findFood(firstAlternative) && candidate !== firstAlternative;
  return isSynonym ? candidate : alternative;
}

/** Splits "chicken or vegetable stock" into full names. Any other name is its own only alternative. */
export function splitAlternatives(name: string): string[] {
  if (!HAS_ALTERNATIVES.test(name)) return [name];
  const parts = name
    .split(ALTERNATIVE_SEPARATORS)
    .map((part) => part.trim())
    .filter((part) => part !== '');
  const firstPart = parts[0];
  const lastPart = parts.at(-1);
  if (firstPart === undefined || lastPart === undefined || parts.length === 1) return [name];

  const alternatives = [
    ...parts.slice(0, -1).map((part) => appendSharedSuffix(part, lastPart)),
    prependSharedPrefix(lastPart, firstPart),
  ];
  // In "peas, fresh or frozen" the alternatives are descriptors of one food.
  return !alternatives.every(findFood) && findFood(name) ? [name] : alternatives;
}
