import { useEffect, type ReactElement } from 'react';
import { ModalWindow } from './modal-window';
import { SheetFrame, type SheetProps } from './sheet-frame';

let openSheetCount = 0;

export function isSheetOpen(): boolean {
  return openSheetCount > 0;
}

/** A screen's modal sheet. It is open while it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  useEffect(() => {
    openSheetCount += 1;
    return () => {
      openSheetCount -= 1;
    };
  }, []);

  return (
    <ModalWindow label={props.title} onClose={props.onClose}>
      <SheetFrame {...props} />
    </ModalWindow>
  );
}
