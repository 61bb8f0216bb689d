import type { ReactElement, ReactNode } from 'react';
import { Chip, ChipRow } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';

interface NotePresetsProps {
  onSelect: (note: string) => void;
  /** Further chips, rendered after the presets. */
  children?: ReactNode;
}

export function NotePresets({ onSelect, children }: NotePresetsProps): ReactElement {
  return (
    <ChipRow>
      {strings.plan.note.presets.map((note) => (
        <Chip key={note} label={note} onPress={() => onSelect(note)} />
      ))}
      {children}
    </ChipRow>
  );
}
