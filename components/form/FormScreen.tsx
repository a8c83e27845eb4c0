import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { AppBarProps } from '@/components/AppBar';
import { Button, type ButtonVariant } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { InvalidFieldsContext, useFirstErrorScroll } from './useFirstErrorScroll';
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

/** A form that stays clear of the keyboard, with its one action in the footer. A refusal scrolls to the first error, and leaving with input asks first. */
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
  const { invalidFields, scrollViewRef, contentRef } = useFirstErrorScroll(submission.refusalCount);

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
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.large}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.page, padding: spacing.page },
}));
