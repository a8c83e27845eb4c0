import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Portal, Snackbar } from 'react-native-paper';

import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { type Confirmation, ConfirmationDialog } from './ConfirmationDialog';
import { describeError } from './describeError';
import { useMotion } from './motion';
import { Text } from './Text';

interface Dialogs {
  /** Resolves to true when the user confirms. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  showToast(message: string): void;
  showError(error: unknown): void;
}

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('DialogsContext has no provider above this component.');
  return dialogs;
}

const TOAST_DURATION_MS = 4000;
/** Keeps a toast clear of a form's footer, and of the tab bar with a floating button above it. */
const TOAST_BOTTOM_OFFSET = 132;

export function DialogsProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { isReduced } = useMotion();
  const [toast, setToast] = useState<string | null>(null);
  const [question, setQuestion] = useState<
    (Confirmation & { resolve(isConfirmed: boolean): void }) | null
  >(null);
  const dialogs = useMemo<Dialogs>(
    () => ({
      askConfirmation: (confirmation) =>
        new Promise((resolve) => setQuestion({ ...confirmation, resolve })),
      showToast: setToast,
      showError: (error) => setToast(describeError(error, t)),
    }),
    [t],
  );

  function closeQuestion(isConfirmed: boolean): void {
    question?.resolve(isConfirmed);
    setQuestion(null);
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      <Portal>
        {question && <ConfirmationDialog confirmation={question} onAnswer={closeQuestion} />}
        {toast !== null && (
          <Snackbar
            key={toast}
            visible
            duration={TOAST_DURATION_MS}
            theme={{ animation: { scale: isReduced ? 0 : 1 } }}
            onDismiss={() => setToast(null)}
            wrapperStyle={styles.toastWrapper}
            style={styles.toast}
          >
            <Text color={palette.card}>{toast}</Text>
          </Snackbar>
        )}
      </Portal>
    </DialogsContext>
  );
}

const useStyles = createStyles(() => ({
  toastWrapper: { bottom: TOAST_BOTTOM_OFFSET, paddingHorizontal: spacing.small },
  toast: { borderRadius: radius.card },
}));
