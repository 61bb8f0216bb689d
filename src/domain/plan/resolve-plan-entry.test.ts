import { buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { resolvePlanEntry } from './resolve-plan-entry';

const recipe = buildRecipe('Pilaf', []);
const entry = {
  id: 'entry',
  date: '2027-01-04',
  slot: 'dinner',
  recipeId: 'pilaf',
  note: null,
  title: 'Pilaf',
};

describe('resolvePlanEntry', () => {
  it('returns the stored recipe', () => {
    expect(resolvePlanEntry(entry, [recipe])).toEqual({ type: 'recipe', recipe });
  });

  it('returns the title as a note when the recipe is deleted', () => {
    expect(resolvePlanEntry(entry, [])).toEqual({ type: 'note', text: 'Pilaf' });
  });

  it('returns the text of a note', () => {
    const noteEntry = { ...entry, recipeId: null, title: null, note: 'Eating out' };
    expect(resolvePlanEntry(noteEntry, [recipe])).toEqual({ type: 'note', text: 'Eating out' });
  });
});
