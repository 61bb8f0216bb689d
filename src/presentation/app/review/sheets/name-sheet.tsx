import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { toTypedFood, type TypedFood } from '@domain/inventory/typed-food';
import type { Region } from '@domain/scan/scan-session';
import { guardClose } from '@presentation/base/hooks/use-discard-guard';
import { useSession } from '@presentation/base/hooks/use-session';
import { Sheet } from '@presentation/base/layout/sheet';
import { QuickAddField } from '@presentation/base/quick-add/quick-add-field';
import { SPACE } from '@presentation/base/theme/tokens';
import { ChipRow } from '@presentation/base/widgets/chip';
import { FoodChip } from '@presentation/base/widgets/food-chip';
import { strings } from '@presentation/i18n/strings';
import { PhotoCrop } from '../photo/photo-crop';

interface NameSheetProps {
  region: Region | undefined;
  guesses: readonly string[];
  onName: (foods: TypedFood[]) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Shows a crop of the photo and asks what it is. */
export function NameSheet({ region, guesses, onName, onClose, footer }: NameSheetProps): ReactElement {
  const photo = useStore(useSession().review.photos).find(({ id }) => id === region?.photoId);
  const [text, setText] = useState('');

  function submitFoods(foods: TypedFood[]): boolean {
    onName(foods);
    onClose();
    return true;
  }

  return (
    <Sheet title={strings.review.unnamed} onClose={guardClose(text.trim() !== '', onClose)} footer={footer}>
      <View style={styles.summary}>
        {photo && region && <PhotoCrop photo={photo} box={region.box} side={132} />}
        {guesses.length > 0 && (
          <View style={styles.guesses}>
            <ChipRow>
              {guesses.map((guess) => (
                <FoodChip
                  key={guess}
                  name={guess}
                  describeAction={strings.review.describeRename}
                  onSelect={(name) => submitFoods([{ name, quantity: null, unit: null }])}
                />
              ))}
            </ChipRow>
          </View>
        )}
      </View>
      <QuickAddField
        label={strings.review.namePlaceholder}
        autoFocus={guesses.length === 0}
        previewPosition="above"
        textState={[text, setText]}
        onAdd={(lines) => submitFoods(lines.map(toTypedFood))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
  },
  guesses: { flex: 1, minWidth: 120 },
});
