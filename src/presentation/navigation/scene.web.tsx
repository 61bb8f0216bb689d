import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type KeyboardEvent, type ReactNode } from 'react';

/**
 * Keeps the layout of covered screens. With "card" they get `display: none`, under which FlashList measures
 * each row as 0 pixels high and mounts ever more rows.
 */
export const STACK_PRESENTATION = 'transparentModal';

const SCENE_STYLE: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 };

/** Hides an unfocused screen. On the return, it focuses the button with which the keyboard left it. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const lastButtonRef = useRef<HTMLButtonElement>(null);

  useEffect(() => {
    // After a change of tab, the focus stays on the tab bar.
    if (isFocused && document.activeElement === document.body)
      lastButtonRef.current?.focus({ preventScroll: true });
  }, [isFocused]);

  function rememberButton({ target }: KeyboardEvent): void {
    lastButtonRef.current = target instanceof HTMLButtonElement ? target : null;
  }

  return (
    <div
      inert={!isFocused}
      style={{ ...SCENE_STYLE, contentVisibility: isFocused ? 'visible' : 'hidden' }}
      onKeyDownCapture={rememberButton}
    >
      {children}
    </div>
  );
}
