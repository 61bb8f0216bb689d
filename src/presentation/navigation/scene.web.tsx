import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';

/**
 * Keeps the layout of covered screens. With "card" they get `display: none`, under which FlashList measures
 * each row as 0 pixels high and mounts ever more rows.
 */
export const STACK_PRESENTATION = 'transparentModal';

const SCENE_STYLE: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 };

/** Hides an unfocused screen from view and from the keyboard, and retains its layout for the return. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <div inert={!isFocused} style={{ ...SCENE_STYLE, contentVisibility: isFocused ? 'visible' : 'hidden' }}>
      {children}
    </div>
  );
}
