import { formatList } from '@core/format-list';
import type { Technique } from '../foods/cooking-facts';
import { getTechniqueMinutes, scaleMicrowaveMinutes } from './cooking-time';
import { formatMinutes } from './format-text';
import { formatStepName, type MeasuredFood } from './measure-food';

interface StagingStyle {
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
  foods: MeasuredFood[];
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

function getToleranceMinutes({ food }: MeasuredFood, style: StagingStyle, servings: number): number {
  // Meat and fish suffer more from overcooking than vegetables do.
  const minutes = food.facts.doneness ? style.toleranceMinutes / 2 : style.toleranceMinutes;
  return style.technique === 'microwave' ? scaleMicrowaveMinutes(minutes, servings) : minutes;
}

function groupIntoStages(foods: readonly MeasuredFood[], style: StagingStyle, servings: number): Stage[] {
  const timedFoods = foods
    .map((measured) => ({
      measured,
      minutes: Math.round(
        getTechniqueMinutes(measured.food, style.technique, servings) * (style.timeFactor ?? 1),
      ),
    }))
    .sort((a, b) => b.minutes - a.minutes);

  const stages: Stage[] = [];
  for (const { measured, minutes } of timedFoods) {
    const lastStage = stages.at(-1);
    if (lastStage && lastStage.remainingMinutes - minutes <= getToleranceMinutes(measured, style, servings)) {
      lastStage.foods.push(measured);
    } else {
      stages.push({ foods: [measured], remainingMinutes: minutes });
    }
  }
  return stages;
}

/** Starts the slowest food first, so that all are done at the same time. */
export function renderStages(foods: readonly MeasuredFood[], style: StagingStyle, servings: number): string {
  const stages = groupIntoStages(foods, style, servings);
  const coveredStage = stages.find(
    (stage) => style.technique === 'fry' && stage.foods.some(({ food }) => food.facts.needsLid),
  );
  const clauses = stages.map((stage, index) => {
    const phrase = index === 0 ? (style.firstPhrase ?? style.phrase) : style.phrase;
    const minutes = stage.remainingMinutes - (stages[index + 1]?.remainingMinutes ?? 0);
    const names = formatList(stage.foods.map(formatStepName));
    const lidNote = stage === coveredStage ? ' (lid on between stirs)' : '';
    return `${phrase.replace('{foods}', names)} for ${index > 0 ? 'another ' : ''}${formatMinutes(minutes)}${lidNote}`;
  });
  return clauses.length === 1
    ? clauses.join('')
    : `${clauses.slice(0, -1).join('. ')}, then ${clauses.at(-1)}`;
}
