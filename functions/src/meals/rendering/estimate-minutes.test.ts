import { estimateMinutes, sumStatedMinutes } from './estimate-minutes';

function buildStep(text, overrides) {
  return { text, slotNames: [], ...overrides };
}

const RICE_SIDE = { side: { slotName: 'rice', appliance: 'stovetop' } };

describe('sumStatedMinutes', () => {
  it.each([
    ['Simmer for 8 to 10 minutes.', 10],
    ['Sear for 3 minutes on each side, then rest for 1 minute.', 7],
    ['Cook for 2 hours.', 120],
    ['Stir for 30 seconds.', 0.5],
    ['Heat the oven to 200 °C / 400 °F.', 0],
  ])('reads "%s" as %d minutes', (text, expected) => {
    expect(sumStatedMinutes(text)).toBe(expected);
  });
});

describe('estimateMinutes', () => {
  it('adds consecutive steps', () => {
    expect(estimateMinutes([buildStep('Fry for 9 minutes.'), buildStep('Rest for 9 minutes.')], 2, 0)).toBe(
      20,
    );
  });

  it('overlaps a "Meanwhile" step with the step before it', () => {
    expect(
      estimateMinutes([buildStep('Fry for 9 minutes.'), buildStep('Meanwhile, stir for 9 minutes.')], 2, 0),
    ).toBe(10);
  });

  it('waits for a side at the first step that uses it', () => {
    const steps = [
      buildStep('Cook for 19 minutes.', RICE_SIDE),
      buildStep('Fry for 9 minutes.'),
      buildStep('Toss for 4 minutes.', { slotNames: ['rice'] }),
    ];
    expect(estimateMinutes(steps, 2, 0)).toBe(25);
  });

  it('does not overlap two uses of the microwave', () => {
    expect(
      estimateMinutes(
        [buildStep('Microwave for 19 minutes.', RICE_SIDE), buildStep('Microwave for 9 minutes.')],
        2,
        0,
      ),
    ).toBe(30);
  });

  it('waits for the oven to preheat', () => {
    expect(estimateMinutes([buildStep('Bake for 19 minutes.')], 2, 10)).toBe(30);
  });

  it('repeats a step for each batch', () => {
    expect(estimateMinutes([buildStep('Bake for 9 minutes.', { servingsPerBatch: 2 })], 4, 0)).toBe(20);
  });
});
