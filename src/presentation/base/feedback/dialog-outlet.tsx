import { useEffect, useId, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SheetFrame } from '@presentation/base/layout/sheet-frame';
import { Button } from '@presentation/base/widgets/button';
import { Text } from '@presentation/base/widgets/text';
import { dialogStore, outletIdsStore } from './dialog';

/**
 * Renders the open dialog. The root and every Sheet mount an outlet, and only the newest one renders,
 * because iOS can present a second modal only from within the first.
 */
export function DialogOutlet(): ReactElement | null {
  const outletId = useId();
  const dialog = useStore(dialogStore);
  const isNewest = useStore(outletIdsStore, (ids) => ids[ids.length - 1] === outletId);

  useEffect(() => {
    outletIdsStore.setState((ids) => [...ids, outletId], true);
    return () => outletIdsStore.setState((ids) => ids.filter((id) => id !== outletId), true);
  }, [outletId]);

  if (!dialog || !isNewest) return null;
  return (
    <SheetFrame
      title={dialog.title}
      onClose={dialog.onDismiss}
      footer={dialog.buttons.map((button) => (
        <Button key={button.label} {...button} />
      ))}
    >
      {dialog.message ? <Text color="muted">{dialog.message}</Text> : null}
    </SheetFrame>
  );
}
