import type { ReactElement, ReactNode } from 'react';

import { DraftQueueContext, useRunningDraftQueue } from '@/api/drafts';

export function DraftQueueProvider({ children }: { children: ReactNode }): ReactElement {
  return <DraftQueueContext value={useRunningDraftQueue()}>{children}</DraftQueueContext>;
}
