import isEqual from 'lodash/isEqual';
import type { CollectionName, HouseholdRows, RowTypes } from '@domain/household/collections';
import type { HouseholdSnapshot } from '@domain/household/household-repository';
import type { Row, RowReference, RowVersion } from '../row-version';

/** A list whose array and rows keep their identity until their content changes. */
class RowList<ListRow extends Row> {
  private readonly rowsById = new Map<string, ListRow>();
  private cachedRows: readonly ListRow[] | null = null;

  /** A null `row` removes the row. */
  setRow(id: string, row: ListRow | null): void {
    if (isEqual(this.rowsById.get(id) ?? null, row)) return;
    if (row) this.rowsById.set(id, row);
    else this.rowsById.delete(id);
    this.cachedRows = null;
  }

  getRows(): readonly ListRow[] {
    this.cachedRows ??= [...this.rowsById.values()];
    return this.cachedRows;
  }
}

/** The rows that screens read. */
export class VisibleRows {
  private readonly lists: { [Name in CollectionName]: RowList<RowTypes[Name]> } = {
    profile: new RowList(),
    inventory: new RowList(),
    recipes: new RowList(),
    favorites: new RowList(),
    plan: new RowList(),
    shopping: new RowList(),
  };
  private readonly pastInventory = new RowList<RowTypes['inventory']>();

  setVersion({ collection, id }: RowReference, version: RowVersion | undefined): void {
    const row = version?.row ?? null;
    const liveRows: RowList<Row> = this.lists[collection];
    liveRows.setRow(id, version?.deleted ? null : row);
    if (collection === 'inventory') {
      const deletedRows: RowList<Row> = this.pastInventory;
      deletedRows.setRow(id, version?.deleted ? row : null);
    }
  }

  getRows(): HouseholdRows & Pick<HouseholdSnapshot, 'pastInventory'> {
    return {
      profile: this.lists.profile.getRows(),
      inventory: this.lists.inventory.getRows(),
      recipes: this.lists.recipes.getRows(),
      favorites: this.lists.favorites.getRows(),
      plan: this.lists.plan.getRows(),
      shopping: this.lists.shopping.getRows(),
      pastInventory: this.pastInventory.getRows(),
    };
  }
}
