import { applyChanges, buildRows } from '@domain/household/__fixtures__/row-builders';
import { isEntryCooked, markEntryCooked } from './cooked-entries';

const TODAY = '2027-01-07';
const LUNCH = { id: 'lunch', date: TODAY, slot: 'lunch', recipeId: 'chili', cookedRecipeId: null };
const DINNER = { ...LUNCH, id: 'dinner', slot: 'dinner' };
const TOMORROW_DINNER = { ...DINNER, id: 'tomorrow', date: '2027-01-08' };

function listCookedIdsAfterCooking(plan, planEntryId?) {
  const changes = markEntryCooked(plan, { recipeId: 'chili', planEntryId, today: TODAY });
  return applyChanges(buildRows({ plan }), changes)
    .plan.filter(isEntryCooked)
    .map(({ id }) => id);
}

describe('markEntryCooked', () => {
  it('marks the entry from which the recipe was opened', () => {
    expect(listCookedIdsAfterCooking([DINNER, TOMORROW_DINNER], 'tomorrow')).toEqual(['tomorrow']);
  });

  it("defaults to today's earliest entry", () => {
    expect(listCookedIdsAfterCooking([DINNER, LUNCH])).toEqual(['lunch']);
  });

  it('skips an entry that is already cooked', () => {
    expect(listCookedIdsAfterCooking([{ ...LUNCH, cookedRecipeId: 'chili' }, DINNER])).toContain('dinner');
  });

  it('does not default to another day', () => {
    expect(listCookedIdsAfterCooking([TOMORROW_DINNER])).toEqual([]);
  });

  it('changes nothing when the entry now holds another recipe', () => {
    const meal = { recipeId: 'soup', planEntryId: 'dinner', today: TODAY };
    expect(markEntryCooked([DINNER], meal)).toEqual([]);
  });
});

describe('isEntryCooked', () => {
  it('is false after the cooked recipe was replaced', () => {
    expect(isEntryCooked({ recipeId: 'soup', cookedRecipeId: 'chili' })).toBe(false);
  });

  it('is false for a note', () => {
    expect(isEntryCooked({ recipeId: null, cookedRecipeId: null })).toBe(false);
  });
});
