import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@presentation/base/forms/search-field';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { Screen } from '@presentation/base/layout/screen';
import { TabHeader } from '@presentation/base/layout/tab-header';
import { SPACE } from '@presentation/base/theme/tokens';
import { strings } from '@presentation/i18n/strings';
import { FloatingActions } from './floating-actions';
import { InventoryList } from './inventory-list';

/** Owns the query, so that a keystroke does not render the rest of the screen. */
function SearchableInventory(): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={strings.kitchen.search} value={query} onChange={setQuery} />
      </View>
      <InventoryList query={query} />
    </>
  );
}

export function KitchenScreen(): ReactElement {
  const itemCount = useFocusedHousehold((snapshot) => snapshot.inventory.length);
  return (
    <Screen
      header={
        <TabHeader title={strings.screenTitles.Kitchen} subtitle={strings.kitchen.describeCount(itemCount)} />
      }
    >
      <SearchableInventory />
      <FloatingActions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingTop: 2, paddingBottom: SPACE.sm },
});
