import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import * as z from 'zod';
import { findPlanEntry } from '@domain/plan/edit-plan';
import { noteSchema } from '@domain/plan/plan-entry';
import { LIMITS } from '@domain/validation/limits';
import { FormTextField } from '@presentation/base/forms/form-text-field';
import { SearchField } from '@presentation/base/forms/search-field';
import { guardClose } from '@presentation/base/hooks/use-discard-guard';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { useToday } from '@presentation/base/hooks/use-today';
import { Sheet } from '@presentation/base/layout/sheet';
import { formatPosition } from '@presentation/base/planning/format-position';
import { usePlanEditor } from '@presentation/base/planning/use-plan-editor';
import { Button } from '@presentation/base/widgets/button';
import { Chip } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';
import type { SlotRequest } from '../use-plan-interaction';
import { NotePresets } from './note-presets';
import { RecipeChoices } from './recipe-choices';

const noteFormSchema = z.object({ note: noteSchema });

const NOTE_ERROR_MESSAGES = {
  required: strings.plan.note.required,
  'too-long': strings.plan.note.describeTooLong(LIMITS.noteLength),
};

/** The picker's minimum share of the window height, which fixes the search field's position. */
const PICKER_HEIGHT_RATIO = 0.8;

/** Fills one slot with a recipe or a note. Both views render the same Sheet, which stays mounted. */
export function SlotSheet({ target, note, onClose }: SlotRequest & { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const planEditor = usePlanEditor();
  const windowHeight = useWindowDimensions().height;
  const entry = useHousehold((snapshot) => findPlanEntry(snapshot.plan, target));
  const title = formatPosition(target, useToday());
  const [isEditingNote, setIsEditingNote] = useState(note !== null);
  const [query, setQuery] = useState('');
  const form = useForm({ resolver: zodResolver(noteFormSchema), defaultValues: { note: note ?? '' } });
  const { isDirty } = form.formState;

  const commitAndClose = useSingleFlight(async (commitEdit: () => Promise<boolean>) => {
    if (await commitEdit()) onClose();
  });

  function saveNote(text: string): void {
    if (text === note) onClose();
    else void commitAndClose(() => planEditor.setNote(target, text));
  }
  const submitNote = form.handleSubmit((values) => saveNote(values.note));

  function startNote(): void {
    if (query.trim() !== '') form.setValue('note', query.trim(), { shouldDirty: true });
    setIsEditingNote(true);
  }

  function openMeals(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Meals' });
  }

  if (isEditingNote) {
    return (
      <Sheet
        title={title}
        onClose={guardClose(isDirty, onClose)}
        footer={<Button label={strings.plan.note.save} onPress={submitNote} />}
      >
        <FormTextField
          control={form.control}
          name="note"
          label={strings.plan.note.label}
          placeholder={strings.plan.note.placeholder}
          errorMessages={NOTE_ERROR_MESSAGES}
          autoFocus={note === null}
          enterKeyHint="done"
          onSubmitEditing={submitNote}
        />
        <NotePresets onSelect={saveNote}>
          <Chip
            label={strings.plan.note.chooseRecipe}
            icon="restaurant-outline"
            onPress={() => setIsEditingNote(false)}
          />
          {entry && (
            <Chip
              label={strings.plan.editing.clear}
              icon="trash-outline"
              onPress={() => commitAndClose(() => planEditor.clearEntry(entry))}
            />
          )}
        </NotePresets>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={guardClose(isDirty, onClose)}
      header={<SearchField label={strings.plan.picker.search} value={query} onChange={setQuery} />}
    >
      <View style={{ minHeight: windowHeight * PICKER_HEIGHT_RATIO }}>
        {query === '' && (
          <NotePresets onSelect={saveNote}>
            <Chip label={strings.plan.note.write} icon="create-outline" onPress={startNote} />
          </NotePresets>
        )}
        <View>
          <RecipeChoices
            slot={target.slot}
            query={query.trim()}
            onSelect={(recipe) => commitAndClose(() => planEditor.setRecipe(target, recipe))}
            onUseQueryAsNote={startNote}
            onFindMeals={openMeals}
          />
        </View>
      </View>
    </Sheet>
  );
}
