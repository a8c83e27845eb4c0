import { type ReactElement, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '@/api/accounts';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextInput } from '@/components/form/TextInput';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatContact, isEmail } from '@/domain/contact';
import { CODE_LENGTH, parseCode, type RequestCodeInput } from '@/domain/operations/accounts';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { createStyles } from '@/styles/theme';
import { fonts, spacing } from '@/styles/tokens';

/** For `useSubmission`: the refusals that belong under the code field. */
export const CODE_ERROR_FIELDS = { wrongCode: 'code', codeExpired: 'code' } as const;

interface CodeEntryProps<Values extends FieldValues> {
  control: Control<Values>;
  codeRequest: RequestCodeInput;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete?(): void;
}

/** Where the code went, the form's `code` field, and the resend timer. */
export function CodeEntry<Values extends FieldValues>({
  control,
  codeRequest,
  onComplete,
}: CodeEntryProps<Values>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'code' as Path<Values> });
  const { contact } = codeRequest;

  function changeCode(text: string): void {
    const code = parseCode(text) ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    const isNewCode = code.length === CODE_LENGTH && code !== field.value;
    field.onChange(code);
    if (isNewCode) onComplete?.();
  }

  return (
    <>
      <Column style={styles.intro}>
        <IconTile
          icon={isEmail(contact) ? 'email-outline' : 'message-text-outline'}
          size={72}
          isRound
        />
        <Text isCentered>{t('accounts.code.sentTo', { contact: formatContact(contact) })}</Text>
      </Column>
      <FieldFrame label={t('accounts.code.label')} error={fieldState.error?.message}>
        <TextInput
          label={t('accounts.code.label')}
          value={field.value}
          onChangeText={changeCode}
          hasError={fieldState.invalid}
          autoFocus
          keyboardType="number-pad"
          autoComplete="one-time-code"
          style={styles.code}
        />
      </FieldFrame>
      <ResendButton codeRequest={codeRequest} />
    </>
  );
}

function ResendButton({ codeRequest }: { codeRequest: RequestCodeInput }): ReactElement {
  const { t } = useTranslation();
  const { showError, showToast } = useDialogs();
  const requestCode = useRequestCode();
  const now = useCurrentTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const seconds = Math.ceil((sentAt + MINUTE_MS - now) / SECOND_MS);

  function resendCode(): void {
    requestCode.mutate(codeRequest, {
      onSuccess() {
        setSentAt(now);
        showToast(t('accounts.code.resent'));
      },
      onError: showError,
    });
  }

  return (
    <Button
      variant="text"
      isCompact
      label={seconds > 0 ? t('accounts.code.resendIn', { seconds }) : t('accounts.code.resend')}
      isDisabled={seconds > 0}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}

const useStyles = createStyles(() => ({
  intro: { alignItems: 'center', paddingVertical: spacing.small },
  code: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
}));
