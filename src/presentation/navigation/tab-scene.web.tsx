import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';

const SCENE_STYLE: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 };

/** A browser keeps inactive tabs behind the active one, where the keyboard could still focus them. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return (
    <div inert={!useIsFocused()} style={SCENE_STYLE}>
      {children}
    </div>
  );
}
