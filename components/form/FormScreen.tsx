import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { AppBarProps } from '@/components/AppBar';
import { Button, type ButtonVariant } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import type { Submission } from './useSubmission';

interface FormScreenProps extends AppBarProps {
  submission: Submission;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  isSubmitDisabled?: boolean;
  /** False for a form that keeps its own draft, or whose input is not worth a question. */
  confirmsDiscard?: boolean;
  children: ReactNode;
}

/** A form that stays clear of the keyboard, with its one action in the footer. Leaving with input asks first. */
export function FormScreen({
  submission,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  confirmsDiscard = true,
  children,
  ...appBar
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const [footerHeight, setFooterHeight] = useState(0);

  usePreventRemove(confirmsDiscard && submission.hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <Screen
      {...appBar}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={submitLabel}
            variant={submitVariant}
            isLoading={submission.isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={submission.submitForm}
          />
        </>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.large}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  content: { flexGrow: 1, gap: spacing.page, padding: spacing.page },
}));
