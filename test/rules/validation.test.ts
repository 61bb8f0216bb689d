import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { setDoc, Timestamp } from 'firebase/firestore';
import omit from 'lodash/omit';
import truncate from 'lodash/truncate';
import { LIMITS } from '@domain/validation/limits';
import { COLLECTION_NAMES } from '@infrastructure/sync/row-version';
import { setUpRulesEnvironment } from './rules-environment';
import { buildDocument, getRowPath, INGREDIENT } from './valid-documents';

const { getOwnerId, getReference, seedDocument } = setUpRulesEnvironment();

const DAY_MS = 24 * 60 * 60 * 1000;

const buildText = (length) => 'a'.repeat(length);

function writeRow(name, overrides = {}, options = {}) {
  return setDoc(
    getReference('owner', getRowPath(name)),
    buildDocument(name, getOwnerId(), overrides),
    options,
  );
}

function seedRow(name, overrides) {
  return seedDocument(getRowPath(name), buildDocument(name, getOwnerId(), overrides));
}

describe.each(COLLECTION_NAMES)('a %s row', (name) => {
  it('is denied without any one of its required fields', async () => {
    const data = buildDocument(name, getOwnerId());
    for (const field of Object.keys(data)) {
      await assertFails(setDoc(getReference('owner', getRowPath(name)), omit(data, field)));
    }
  });

  it.each([
    ['a foreign userId', { userId: 'stranger' }],
    ['a role', { role: 'admin' }],
    ['a plan', { plan: 'paid' }],
    ['a syncedAt from the client', { syncedAt: Timestamp.fromMillis(1_000) }],
  ])('is denied with %s', async (_description, overrides) => {
    await assertFails(writeRow(name, overrides));
  });

  it('cannot gain an unknown field in an update', async () => {
    await writeRow(name);
    await assertFails(writeRow(name, { color: 'red' }, { merge: true }));
  });

  it('is not restored by an edit older than its deletion', async () => {
    await writeRow(name, { deleted: true, updatedAt: Timestamp.fromMillis(2_000) });
    await assertFails(writeRow(name, { updatedAt: Timestamp.fromMillis(1_999) }));
  });
});

describe('updatedAt', () => {
  it('may equal the stored one, so that a replay passes', async () => {
    const updatedAt = Timestamp.now();
    await writeRow('inventory', { updatedAt });
    await assertSucceeds(writeRow('inventory', { updatedAt }));
  });

  it('may not be three days ahead', async () => {
    await assertFails(writeRow('inventory', { updatedAt: Timestamp.fromMillis(Date.now() + 3 * DAY_MS) }));
  });

  describe('of a row that is stored a year ahead', () => {
    const storedAt = Date.now() + 365 * DAY_MS;

    beforeEach(() => seedRow('inventory', { updatedAt: Timestamp.fromMillis(storedAt) }));

    it('may advance by a millisecond', async () => {
      await assertSucceeds(writeRow('inventory', { updatedAt: Timestamp.fromMillis(storedAt + 1) }));
    });

    it('may not advance by a day', async () => {
      await assertFails(writeRow('inventory', { updatedAt: Timestamp.fromMillis(storedAt + DAY_MS) }));
    });
  });
});

describe('a stored field that the rules do not list', () => {
  beforeEach(() => seedRow('inventory', { barcode: '123' }));

  it('does not prevent an edit', async () => {
    await assertSucceeds(writeRow('inventory', { quantity: 1 }, { merge: true }));
  });

  it('cannot be changed', async () => {
    await assertFails(writeRow('inventory', { barcode: '456' }, { merge: true }));
  });
});

it('allows a recipe with a null userId', async () => {
  await assertSucceeds(writeRow('recipes', { userId: null }));
});

it('denies a profile document other than "main"', async () => {
  await assertFails(setDoc(getReference('owner', 'profile/other'), buildDocument('profile', getOwnerId())));
});

const INVALID_NAMES = ['', buildText(LIMITS.nameLength + 1), '🥚'.repeat(LIMITS.nameLength + 1), 5, null];
const INVALID_QUANTITIES = [0, -1, LIMITS.quantity + 0.5, NaN, Infinity, '2'];

const INVALID_VALUES = {
  profile: {
    householdSize: [0, LIMITS.householdSize + 1, 1.5, '2'],
    diets: [['keto'], 'vegan'],
    appliances: [['wok'], null],
    createdAt: [1_000],
  },
  inventory: {
    id: ['another-id'],
    userId: [null],
    name: INVALID_NAMES,
    normalizedName: [null, buildText(2_000)],
    quantity: INVALID_QUANTITIES,
    unit: ['oz', null],
    location: ['freezer'],
    bestBefore: ['2026-13-01', '2026-01-01T00:00', Timestamp.fromMillis(0)],
    source: ['import'],
    deleted: ['false'],
    updatedAt: [1_000],
  },
  recipes: {
    origin: ['paid'],
    externalId: [5],
    title: ['', buildText(LIMITS.titleLength + 1)],
    mealType: ['brunch'],
    minutes: [0, LIMITS.minutes + 1, 1.5],
    servings: [0, LIMITS.servings + 1, null],
    appliances: [['wok']],
    ingredients: [
      [],
      ['egg'],
      Array(LIMITS.ingredientCount + 1).fill(INGREDIENT),
      [{ role: 'admin', ...INGREDIENT }],
      [{ ...INGREDIENT, name: '' }],
      [INGREDIENT, { ...INGREDIENT, quantity: 0 }],
    ],
    steps: [
      [],
      [''],
      'Fry.',
      Array(LIMITS.stepCount + 1).fill('Stir.'),
      ['Mix.', buildText(LIMITS.stepLength + 1), 'Fry.'],
    ],
    imageUrl: [5],
    dishFamily: [buildText(31)],
  },
  favorites: { recipeId: [null, ''], savedAt: ['today'] },
  plan: {
    date: ['6 January', Timestamp.fromMillis(0)],
    slot: ['any'],
    recipeId: [5],
    servings: [0, LIMITS.servings + 1],
    cookedRecipeId: [true],
    note: [buildText(LIMITS.noteLength + 1)],
    title: [buildText(LIMITS.titleLength + 1)],
  },
  shopping: {
    name: INVALID_NAMES,
    quantity: INVALID_QUANTITIES,
    unit: [buildText(LIMITS.unitLength + 1)],
    fromRecipeId: [5],
    checked: [null],
    sources: ['recipe', Array(LIMITS.shoppingSourceCount + 1).fill({})],
    manualAmounts: [Array(LIMITS.shoppingSourceCount + 1).fill({})],
  },
};

describe.each(Object.entries(INVALID_VALUES))('%s', (name, valuesByField) => {
  const cases = Object.entries(valuesByField).flatMap(([field, values]) =>
    values.map((value) => ({ field, value, label: truncate(JSON.stringify(value)) })),
  );

  it.each(cases)('denies $field = $label', async ({ field, value }) => {
    await assertFails(writeRow(name, { [field]: value }));
  });
});
