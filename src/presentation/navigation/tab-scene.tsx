import type { ReactNode } from 'react';

/** Phones detach an inactive tab's views, so its scene needs no wrapper. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
