import { assertSucceeds } from '@firebase/rules-unit-testing';
import fc from 'fast-check';
import { setDoc } from 'firebase/firestore';
import { parseRow } from '@domain/household/parse-row';
import { APPLIANCES, DIETS } from '@domain/profile/profile';
import { LIMITS } from '@domain/validation/limits';
import { SAMPLE_ROWS } from '@infrastructure/sync/__fixtures__/sample-rows';
import { encodeRowDocument } from '@infrastructure/sync/firestore/row-documents';
import { COLLECTION_NAMES } from '@infrastructure/sync/row-version';
import { ROW_ARBITRARIES } from './row-arbitraries';
import { setUpRulesEnvironment } from './rules-environment';

const { getOwnerId, getReference } = setUpRulesEnvironment();

/** Validates and encodes `input` as a commit does. */
async function expectAccepted(collection, input) {
  const row = parseRow(collection, input);
  expect(row).not.toBeNull();
  const write = { collection, id: row.id, row, updatedAt: Date.now(), deleted: false };
  await assertSucceeds(
    setDoc(getReference('owner', `${collection}/${row.id}`), encodeRowDocument(write, getOwnerId())),
  );
}

describe('the rules accept', () => {
  it.each(COLLECTION_NAMES)('any %s row that the schema accepts', async (collection) => {
    const property = fc.asyncProperty(ROW_ARBITRARIES[collection], (row) => expectAccepted(collection, row));
    await fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
  });

  it.each(['a', 'é', '卵', 'ش', 'ﷺ', '한', '🥚', '𠮷'])('a name of 60 times %s', async (character) => {
    await expectAccepted('inventory', {
      ...SAMPLE_ROWS.inventory,
      name: character.repeat(LIMITS.nameLength),
    });
  });

  const amount = { quantity: LIMITS.quantity, unit: '🥄'.repeat(LIMITS.unitLength) };
  const name = '🥚'.repeat(LIMITS.nameLength);
  const title = '🍳'.repeat(LIMITS.titleLength);

  it('a profile at every limit', async () => {
    const settings = { householdSize: LIMITS.householdSize, diets: DIETS, appliances: APPLIANCES };
    await expectAccepted('profile', { ...SAMPLE_ROWS.profile, ...settings });
  });

  it('a recipe at every limit', async () => {
    await expectAccepted('recipes', {
      ...SAMPLE_ROWS.recipes,
      title,
      externalId: 'classic-1',
      dishFamily: 'eggs',
      minutes: LIMITS.minutes,
      servings: LIMITS.servings,
      appliances: APPLIANCES,
      ingredients: Array(LIMITS.ingredientCount).fill({
        name,
        normalizedName: '',
        optional: true,
        ...amount,
      }),
      steps: Array(LIMITS.stepCount).fill('🔥'.repeat(LIMITS.stepLength)),
    });
  });

  it('a shopping row at every limit', async () => {
    await expectAccepted('shopping', {
      ...SAMPLE_ROWS.shopping,
      ...amount,
      name,
      sources: Array(LIMITS.shoppingSourceCount).fill({ recipeId: 'recipe-1', title, ...amount }),
      manualAmounts: Array(LIMITS.shoppingSourceCount).fill(amount),
    });
  });
});
