import type { ReactElement } from 'react';
import { DialogOutlet } from '@presentation/base/feedback/dialog-outlet';
import { SheetFrame, type SheetProps } from './sheet-frame';

/** The app's one sheet. It is open while it is mounted. */
export function Sheet({ children, ...props }: SheetProps): ReactElement {
  return (
    <SheetFrame {...props}>
      {children}
      <DialogOutlet />
    </SheetFrame>
  );
}
