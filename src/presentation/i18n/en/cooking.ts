import { formatCount } from './format-count';

export const cooking = {
  ingredients: 'Ingredients',
  optional: 'Optional',
  startOver: 'Start over',
  stepsCleared: 'Steps unchecked',
  allStepsDone: 'All done. Enjoy!',
  describeProgress: (doneCount: number, stepCount: number): string =>
    `${doneCount} of ${formatCount(stepCount, 'step')} done`,
  describeStep: (stepIndex: number): string => `Step ${stepIndex + 1}`,

  timers: 'Timers',
  alarmChannel: 'Cooking timers',
  timeUp: "Time's up",
  paused: 'Paused',
  acknowledge: 'Got it',
  backToCooking: 'Back to cooking',
  noAlarmTitle: "Timers can't ring",
  noAlarmMessage: "Keep Rummage open, or allow its notifications in your phone's settings.",
  exactAlarmTitle: 'Let timers ring on time',
  exactAlarmMessage: 'Turn on “Alarms & reminders” for Rummage.',
  allowExactAlarms: 'Allow',
  describeStart: (countdown: string): string => `Start ${countdown} timer`,
  describeTimerAction: (action: string, countdown: string, stepIndex: number): string =>
    `${action} ${countdown} timer for step ${stepIndex + 1}`,
  timerActions: { start: 'Start', pause: 'Pause', resume: 'Resume', cancel: 'Cancel' },
  describeShowTimer: (label: string): string => `Show timer: ${label}`,
  describeAlarm: (recipeTitle: string, stepIndex: number, duration: string): string =>
    `${recipeTitle}, step ${stepIndex + 1}: ${duration}`,

  cooked: 'I cooked this',
  deductionsTitle: 'What did you use?',
  deductionsHint: 'Checked amounts come out of your kitchen.',
  incomparableTitle: 'Finished any of these?',
  incomparableHint: "Rummage can't tell how much is left, so they stay unless you say so.",
  nothingToDeductTitle: 'Nothing to take out',
  nothingToDeductMessage: "Staples aren't counted, and nothing else in this recipe is in your kitchen.",
  updateKitchen: 'Update kitchen',
  kitchenUpdated: 'Kitchen updated. Enjoy!',
  kitchenUnchanged: 'Enjoy! Your kitchen is unchanged.',
  usedUp: 'Used it up',
  noneLeft: 'None left',
  describeUsed: (amount: string): string => `Used ${amount}`,
  describeRemaining: (amount: string): string => `${amount} left`,
  describeRecipeAmount: (amount: string): string => `Recipe uses ${amount}`,
  describeTakeOut: (name: string): string => `Take out ${name}`,
  describeAmountUsed: (name: string): string => `Amount used: ${name}`,
};
