function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

const SIZE_WORDS = createWordSet(`large medium small extra-large xl lg med sm size sized large-sized
  medium-size medium-sized medium-large small-sized good-sized`);
const PREPARATION_WORDS = createWordSet(`beaten blanched bruised chilled chopped cleaned cooled cored
  crumbled crushed cubed de-seeded defrosted deseeded deveined diced divided drained grated halved hulled
  juiced julienned mashed melted minced packed peeled pitted quartered rinsed scrubbed seeded separated
  shaved shelled shredded sifted sliced smashed snipped softened squeezed stemmed thawed torn trimmed warmed
  washed whisked zested boneless skinless`);
const ADVERBS = createWordSet(`coarsely finely firmly freshly lightly loosely roughly slightly thickly thinly
  tightly very well`);
// These also start product names ("Big Mac", "cold brew"), so they are dropped only before a known food.
const AMBIGUOUS_WORDS = createWordSet(`big boiling cold heaped heaping huge jumbo
  level lukewarm overripe ripe room-temperature tiny warm`);
const EXTRA_SIZE = /^extra (?:large|small)$/i;
const CONJUNCTIONS = createWordSet('and & or then');

function normalizeWord(word: string): string {
  return word.toLowerCase().replace(/[.,]$/, '');
}

/** Whether `word` gives a size or a preparation in any context. */
export function isUnambiguousDescriptor(word: string): boolean {
  return [SIZE_WORDS, PREPARATION_WORDS, ADVERBS].some((words) => words.has(normalizeWord(word)));
}

function isDescriptor(word: string): boolean {
  return isUnambiguousDescriptor(word) || AMBIGUOUS_WORDS.has(normalizeWord(word));
}

/** Counts the leading descriptors of `words`, including conjunctions: 3 for "peeled and diced carrots". */
export function countLeadingDescriptors(words: string[]): number {
  const nameIndex = words.findIndex(
    (word, index) =>
      !isDescriptor(word) &&
      !EXTRA_SIZE.test(`${word} ${words[index + 1]}`) &&
      !(index > 0 && CONJUNCTIONS.has(normalizeWord(word))),
  );
  if (nameIndex === -1) return words.length;
  // In "chopped or whole nuts", the conjunction binds the descriptor to the name.
  const endsWithConjunction = CONJUNCTIONS.has(normalizeWord(words[nameIndex - 1] ?? ''));
  return endsWithConjunction ? nameIndex - 2 : nameIndex;
}

export function hasOnlyDescriptors(text: string): boolean {
  const words = text.split(' ');
  return countLeadingDescriptors(words) === words.length;
}
