import { type ReactElement } from 'react';
import { useStore } from 'zustand';
import { DialogSheet } from '@presentation/base/layout/dialog-sheet';
import { Button } from '@presentation/base/widgets/button';
import { Text } from '@presentation/base/widgets/text';
import { dialogStore } from './dialog';

/** Renders the dialog that showDialog opened. */
export function DialogOutlet(): ReactElement | null {
  const dialog = useStore(dialogStore);

  if (!dialog) return null;
  return (
    <DialogSheet
      title={dialog.title}
      onClose={dialog.onDismiss}
      footer={dialog.buttons.map((button) => (
        <Button key={button.label} {...button} />
      ))}
    >
      {dialog.message ? <Text color="muted">{dialog.message}</Text> : null}
    </DialogSheet>
  );
}
