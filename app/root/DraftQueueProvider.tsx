import type { ReactNode } from 'react';

export function DraftQueueProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
