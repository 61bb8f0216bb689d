import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ModalWindow } from './modal-window';
import { SheetFrame, type SheetProps } from './sheet-frame';

/** A sheet that can open at any time, also above another one. */
export function DialogSheet(props: SheetProps): ReactElement {
  const frame = <SheetFrame {...props} />;

  // An iOS view controller presents one Modal at a time, and ignores a second one.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{frame}</FullWindowOverlay>;

  return (
    <ModalWindow label={props.title} onClose={props.onClose}>
      {frame}
    </ModalWindow>
  );
}
