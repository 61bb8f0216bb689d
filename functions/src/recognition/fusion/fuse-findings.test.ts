import fc from 'fast-check';
import { isCatalogName } from '@domain/food/food-index';
import { splitList } from '@domain/food/split-list';
import { getConfidenceLevel } from '@domain/scan/detection';
import { recognitionSchema } from '@domain/scan/photo-scanner';
import { createLabel, createLine, createObject, createPixelBox } from './__fixtures__/finding-builders';
import { APPEARANCE_RULES } from './data/appearance-rules';
import { BRANDS_BY_FOOD } from './data/brands';
import { DISTINCT_VARIETIES, FOOD_FAMILIES } from './data/label-words';
import { PACKAGE_WORDING_BY_FOOD } from './data/package-wording';
import { TRANSLATIONS_BY_FOOD } from './data/translations';
import { fuseFindings } from './fuse-findings';

const CARTON = createObject(createPixelBox(100, 100, 200, 400), { packagedGoods: 0.8 });
const PICTURED_ORANGE = createObject(createPixelBox(150, 350, 100, 100), { food: 1, orange: 0.9 });

function createFood(columnIndex, scores, overrides) {
  return createObject(createPixelBox(columnIndex * 90, 700, 80, 80), { food: 1, ...scores }, overrides);
}

function listDetections(findings) {
  return fuseFindings(findings).detections;
}

describe('produce', () => {
  it.each([
    [0.95, 'sure'],
    [0.5, 'likely'],
    [0.22, 'unsure'],
  ])('rates a class score of %d as %s', (score, expectedLevel) => {
    const [{ confidence }] = listDetections([createFood(0, { tomato: score })]);
    expect(getConfidenceLevel(confidence)).toBe(expectedLevel);
  });

  it('does not keep an unsure detection', () => {
    expect(listDetections([createFood(0, { tomato: 0.22 })])).toMatchObject([{ kept: false }]);
  });

  it('offers the runner-up as an alternative', () => {
    expect(listDetections([createFood(0, { tomato: 0.22, apple: 0.15 })])).toMatchObject([
      { alternatives: ['apple'] },
    ]);
  });

  it('reports repeats as one detection with a count and a box each', () => {
    const eggs = [0, 1, 2].map((columnIndex) => createFood(columnIndex, { egg: 0.9 }));
    expect(listDetections(eggs)).toMatchObject([
      { name: 'egg', quantity: 3, unit: 'pcs', boxes: eggs.map(({ box }) => box) },
    ]);
  });

  it('does not count the box around a group', () => {
    const group = createObject(createPixelBox(0, 700, 170, 80), { egg: 0.9 });
    expect(listDetections([group, createFood(0, { egg: 0.9 }), createFood(1, { egg: 0.9 })])).toMatchObject([
      { quantity: 2 },
    ]);
  });

  it('suggests no quantity for a food that is weighed', () => {
    expect(listDetections([createFood(0, { grape: 0.9 })])).toMatchObject([{ quantity: null, unit: null }]);
  });

  it('gives one object one name', () => {
    const looseBox = createObject(createPixelBox(0, 700, 120, 100), { apple: 0.6 });
    expect(listDetections([createFood(0, { tomato: 0.9 }), looseBox])).toMatchObject([{ name: 'tomato' }]);
  });

  it('names a green lemon a lime', () => {
    const color = { hue: 95, saturation: 0.8, value: 0.5 };
    expect(listDetections([createFood(0, { lemon: 0.9 }, { color })])).toMatchObject([{ name: 'lime' }]);
  });
});

describe('packages', () => {
  it('drops a food pictured on a named package', () => {
    expect(listDetections([CARTON, PICTURED_ORANGE, createLine('Orange Juice')])).toMatchObject([
      { name: 'orange juice' },
    ]);
  });

  it('does not keep a food pictured on an unnamed printed package', () => {
    expect(listDetections([CARTON, PICTURED_ORANGE, createLine('Sunny Morning')])).toMatchObject([
      { kept: false },
    ]);
  });

  it('outlines the whole package', () => {
    expect(listDetections([CARTON, createLine('MILK')])).toMatchObject([
      { boxes: [CARTON.box], isFromLabel: true },
    ]);
  });

  it('counts packages without a legible size', () => {
    expect(listDetections([createLine('TOFU'), createLine('TOFU', { centerX: 600 })])).toMatchObject([
      { quantity: 2, unit: 'pack' },
    ]);
  });

  it('counts two readings of one line once', () => {
    expect(listDetections([createLine('YOGURT'), createLine('OGURT', { centerX: 205 })])).toMatchObject([
      { quantity: 1 },
    ]);
  });

  it('adds up pack sizes', () => {
    const findings = [...createLabel('RICE / 500 g'), ...createLabel('RICE / 1 kg', { centerX: 600 })];
    expect(listDetections(findings)).toMatchObject([{ quantity: 1500, unit: 'g' }]);
  });
});

describe('unnamed objects', () => {
  function listUnnamedObjects(findings) {
    return fuseFindings(findings).unnamedObjects;
  }

  it('include a package without a legible name', () => {
    expect(listUnnamedObjects([CARTON])).toEqual([{ box: CARTON.box, guesses: [] }]);
  });

  it('offer weakly supported names as guesses', () => {
    expect(listUnnamedObjects([createFood(0, { tomato: 0.08 })])).toMatchObject([{ guesses: ['tomato'] }]);
  });

  it('exclude an object that a detection covers', () => {
    expect(listUnnamedObjects([CARTON, createLine('MILK')])).toEqual([]);
  });

  it('exclude fixtures', () => {
    expect(listUnnamedObjects([createObject(CARTON.box, { container: 0.6, furniture: 0.9 })])).toEqual([]);
  });

  it('do not overlap', () => {
    expect(
      listUnnamedObjects([CARTON, createObject(createPixelBox(110, 150, 200, 400), { box: 0.7 })]),
    ).toHaveLength(1);
  });

  it('number at most eight', () => {
    const objects = Array.from({ length: 10 }, (_, columnIndex) => createFood(columnIndex, {}));
    expect(listUnnamedObjects(objects)).toHaveLength(8);
  });
});

describe('fuseFindings', () => {
  it('returns nothing without findings', () => {
    expect(fuseFindings([])).toEqual({ detections: [], unnamedObjects: [] });
  });

  it('returns valid output for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('EGGS', 'RICE', '0 g', '99999 kg', '00 eggs'),
    );
    const property = fc.property(fc.array(textArbitrary, { maxLength: 6 }), (texts) => {
      expect(recognitionSchema.safeParse(fuseFindings(createLabel(texts.join(' / ')))).success).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it('has tables that name only catalog foods', () => {
    const names = [
      ...Object.keys(BRANDS_BY_FOOD),
      ...Object.keys(PACKAGE_WORDING_BY_FOOD),
      ...Object.keys(TRANSLATIONS_BY_FOOD),
      ...FOOD_FAMILIES,
      ...DISTINCT_VARIETIES,
      ...APPEARANCE_RULES.flatMap(({ food, lookalikes }) => [food, ...splitList(lookalikes)]),
    ];
    expect(names.filter((name) => !isCatalogName(name))).toEqual([]);
  });
});
