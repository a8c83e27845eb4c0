import { createContext } from 'react';

import type { NotificationMessage } from '@/domain/notification';
import { useRequiredContext } from '@/lib/useRequiredContext';

type OpenMessage = (message: NotificationMessage) => void;

export const OpenMessageContext = createContext<OpenMessage | null>(null);

/** Switches to the message's mode and apartment, and opens its screen. */
export function useOpenMessage(): OpenMessage {
  return useRequiredContext(OpenMessageContext, 'OpenMessageContext');
}
