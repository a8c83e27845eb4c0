import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendFeedback } from '@/api/accounts';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { Text } from '@/components/Text';
import { feedbackTextSchema } from '@/domain/feedback';
import { useDependencies } from '@/lib/dependencies';

const formSchema = Joi.object({ text: feedbackTextSchema });

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, playHaptic } = useDependencies();
  const { showToast } = useDialogs();
  const sendFeedback = useSendFeedback();
  const form = useSchemaForm(formSchema, { text: '' });
  const submission = useSubmission(form, async ({ text }) => {
    await sendFeedback.mutateAsync(text);
    playHaptic('success');
    showToast(t('accounts.feedback.sent'));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t('accounts.more.feedback')}
      submission={submission}
      submitLabel={t('common.send')}
    >
      <Text isSecondary>{t('accounts.feedback.intro')}</Text>
      <TextField
        control={form.control}
        name="text"
        label={t('accounts.feedback.text')}
        hint={t('accounts.feedback.attached', { version: device.appVersion, device: device.model })}
        multiline
      />
    </FormScreen>
  );
}
