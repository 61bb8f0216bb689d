import type { Technique } from '../foods/cooking-facts';
import { getTechniqueMinutes } from './cooking-time';
import { formatList, formatMinutes } from './format-text';
import { formatStepName, type MeasuredFood } from './measure-food';

export interface StagingStyle {
  technique: Technique;
  /** The phrase for a stage, where `{foods}` is the stage's foods. */
  phrase: string;
  /** The phrase for the first stage, when it differs. */
  firstPhrase?: string;
  /** Foods whose times differ by no more than this start together. */
  toleranceMinutes: number;
  timeFactor?: number;
}

interface Stage {
  names: string[];
  /** From the start of this stage to the end of the last. */
  remainingMinutes: number;
}

/** Keyed by placeholder modifier. */
export const STAGING_STYLES: ReadonlyMap<string, StagingStyle> = new Map([
  ['fry', { technique: 'fry', phrase: 'add the {foods} and cook', toleranceMinutes: 2 }],
  ['stir-fry', { technique: 'fry', phrase: 'add the {foods} and stir-fry', toleranceMinutes: 2 }],
  ['simmer', { technique: 'simmer', phrase: 'add the {foods} and simmer', toleranceMinutes: 3 }],
  [
    'microwave',
    {
      technique: 'microwave',
      firstPhrase: 'add the {foods}, cover and microwave on high',
      phrase: 'add the {foods} and microwave',
      toleranceMinutes: 2,
    },
  ],
  [
    'roast',
    {
      technique: 'roast',
      firstPhrase: 'roast the {foods}',
      phrase: 'add the {foods} and roast',
      toleranceMinutes: 6,
    },
  ],
  [
    'air-fry',
    {
      technique: 'roast',
      firstPhrase: 'air-fry the {foods}',
      phrase: 'add the {foods} and air-fry',
      toleranceMinutes: 4,
      timeFactor: 0.7,
    },
  ],
]);

function groupIntoStages(foods: readonly MeasuredFood[], style: StagingStyle, servings: number): Stage[] {
  const timedFoods = foods
    .map((measured) => ({
      name: formatStepName(measured),
      minutes: Math.round(
        getTechniqueMinutes(measured.food, style.technique, servings) * (style.timeFactor ?? 1),
      ),
    }))
    .sort((a, b) => b.minutes - a.minutes);

  const stages: Stage[] = [];
  for (const { name, minutes } of timedFoods) {
    const lastStage = stages.at(-1);
    if (lastStage && lastStage.remainingMinutes - minutes <= style.toleranceMinutes)
      lastStage.names.push(name);
    else stages.push({ names: [name], remainingMinutes: minutes });
  }
  return stages;
}

/** Starts the slowest food first, so that all are done at the same time. */
export function renderStages(foods: readonly MeasuredFood[], style: StagingStyle, servings: number): string {
  const stages = groupIntoStages(foods, style, servings);
  const clauses = stages.map(({ names, remainingMinutes }, index) => {
    const phrase = index === 0 ? (style.firstPhrase ?? style.phrase) : style.phrase;
    const minutes = remainingMinutes - (stages[index + 1]?.remainingMinutes ?? 0);
    return `${phrase.replace('{foods}', formatList(names))} for ${formatMinutes(minutes)}`;
  });
  return clauses.length === 1
    ? clauses.join('')
    : `${clauses.slice(0, -1).join('. ')}, then ${clauses.at(-1)} more`;
}
