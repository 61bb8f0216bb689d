import type { ReactNode } from 'react';

export const STACK_PRESENTATION = 'card';

/** Phones detach an unfocused screen's views, so its scene needs no wrapper. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
