import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import { useCallback, useState } from 'react';
import type { LocalDate } from '@domain/calendar/local-date';
import { findPlanEntry, type PlanPosition } from '@domain/plan/edit-plan';
import type { PlanEntry } from '@domain/plan/plan-entry';
import { getEntryTitle, resolvePlanEntry } from '@domain/plan/resolve-plan-entry';
import { showDialog } from '@presentation/base/feedback/dialog';
import { hideToast } from '@presentation/base/feedback/toast';
import { useSession } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { formatPosition } from '@presentation/base/planning/format-position';
import { usePlanEditor, type SlotTarget } from '@presentation/base/planning/use-plan-editor';
import { strings } from '@presentation/i18n/strings';

/** Determines what a press on a slot does: open it, show its menu, or receive a moved or copied entry. */
export type GridMode =
  { type: 'view' } | { type: 'edit' } | { type: 'transfer'; operation: 'move' | 'copy'; entryId: string };

export interface SlotRequest {
  target: SlotTarget;
  /** The note to edit. Null opens the recipe picker. */
  note: string | null;
}

interface PlanInteraction {
  mode: GridMode;
  slotRequest: SlotRequest | null;
  startEditing(): void;
  resetMode(): void;
  closeSlotSheet(): void;
  handlePress(position: PlanPosition): void;
  handleLongPress(position: PlanPosition): void;
}

const MENU_CHOICES = [
  { label: strings.plan.editing.move, value: 'move', icon: 'move', variant: 'tonal' },
  { label: strings.plan.editing.copy, value: 'copy', icon: 'copy-outline', variant: 'tonal' },
  { label: strings.plan.editing.replace, value: 'replace', icon: 'swap-horizontal', variant: 'tonal' },
  { label: strings.plan.editing.clear, value: 'clear', icon: 'trash-outline', variant: 'danger' },
] as const;

const VIEW_MODE: GridMode = { type: 'view' };

export function usePlanInteraction(today: LocalDate): PlanInteraction {
  const navigation = useNavigation();
  const { household } = useSession();
  const planEditor = usePlanEditor();
  const [mode, setMode] = useState(VIEW_MODE);
  const [slotRequest, setSlotRequest] = useState<SlotRequest | null>(null);

  const resetMode = useCallback(() => setMode(VIEW_MODE), []);
  useFocusEffect(resetMode);

  function openEntry(entry: PlanEntry): void {
    const content = resolvePlanEntry(entry, household.getState().recipes);
    if (content.type === 'recipe') {
      navigation.navigate('Recipe', { recipeId: content.recipe.id, planEntryId: entry.id });
    } else {
      requestReplacement(entry, content.text);
    }
  }

  function requestReplacement({ date, slot }: PlanEntry, note: string | null): void {
    setSlotRequest({ target: { date, slot, isOverwriteConfirmed: true }, note });
  }

  async function showEntryMenu(entry: PlanEntry): Promise<void> {
    const title = getEntryTitle(entry, household.getState().recipes);
    const choice = await showDialog({ title, message: formatPosition(entry, today), choices: MENU_CHOICES });
    if (choice === 'clear') await planEditor.clearEntry(entry);
    if (choice === 'replace') requestReplacement(entry, null);
    if (choice === 'move' || choice === 'copy') {
      // A toast would cover the last row of target slots.
      hideToast();
      setMode({ type: 'transfer', operation: choice, entryId: entry.id });
    }
  }

  async function transferEntry(
    entryId: string,
    operation: 'move' | 'copy',
    position: PlanPosition,
  ): Promise<void> {
    const { plan } = household.getState();
    const entry = plan.find(({ id }) => id === entryId);
    if (!entry || entry === findPlanEntry(plan, position)) return resetMode();
    const applyTransfer = operation === 'move' ? planEditor.moveEntry : planEditor.copyEntry;
    if (await applyTransfer(entry, position)) resetMode();
  }

  const handlePress = useSingleFlight(async (position: PlanPosition) => {
    if (mode.type === 'transfer') return transferEntry(mode.entryId, mode.operation, position);
    const entry = findPlanEntry(household.getState().plan, position);
    if (!entry) return setSlotRequest({ target: position, note: null });
    return mode.type === 'edit' ? showEntryMenu(entry) : openEntry(entry);
  });

  async function handleLongPress(position: PlanPosition): Promise<void> {
    const entry = findPlanEntry(household.getState().plan, position);
    if (!entry || mode.type === 'transfer') return handlePress(position);
    void impactAsync();
    await planEditor.clearEntry(entry);
  }

  return {
    mode,
    slotRequest,
    startEditing: () => setMode({ type: 'edit' }),
    resetMode,
    closeSlotSheet: () => setSlotRequest(null),
    handlePress,
    handleLongPress,
  };
}
