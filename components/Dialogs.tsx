import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Portal, Snackbar } from 'react-native-paper';

import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { ButtonRow } from './Button';
import { describeError } from './describeError';
import { Column } from './Stack';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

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
/** Keeps a toast clear of the tab bar and of a form's footer. */
const TOAST_BOTTOM_OFFSET = 72;

export function DialogsProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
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
        {question && (
          <Dialog visible onDismiss={() => closeQuestion(false)} style={styles.dialog}>
            <Column style={styles.dialogContent}>
              <Text variant="section">{question.title}</Text>
              <Text isSecondary style={styles.dialogMessage}>
                {question.message}
              </Text>
              <ButtonRow
                buttons={[
                  {
                    label: question.cancelLabel ?? t('common.cancel'),
                    variant: 'tonal',
                    onPress: () => closeQuestion(false),
                  },
                  {
                    label: question.confirmLabel,
                    variant: question.isDestructive ? 'danger' : 'primary',
                    onPress: () => closeQuestion(true),
                  },
                ]}
              />
            </Column>
          </Dialog>
        )}
        {toast !== null && (
          <Snackbar
            key={toast}
            visible
            duration={TOAST_DURATION_MS}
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

const useStyles = createStyles((palette) => ({
  dialog: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.sheet,
    marginHorizontal: spacing.large,
  },
  dialogContent: { padding: 20, paddingTop: 0 },
  dialogMessage: { marginBottom: spacing.small },
  toastWrapper: { bottom: TOAST_BOTTOM_OFFSET, paddingHorizontal: spacing.small },
  toast: { borderRadius: radius.card },
}));
