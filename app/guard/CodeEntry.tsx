import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { passCodeSchema } from '@/domain/operations/passes';
import { useDependencies } from '@/lib/dependencies';
import { createStyles } from '@/styles/theme';
import { fonts } from '@/styles/tokens';

const formSchema = Joi.object({ code: passCodeSchema });

interface CodeEntryProps {
  isCameraRefused: boolean;
  autoFocus: boolean;
  onSubmit(code: string): void;
}

/** The field and its button come first, so that the keyboard covers neither. */
export function CodeEntry({ isCameraRefused, autoFocus, onSubmit }: CodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { links } = useDependencies();
  const { showError } = useDialogs();
  const form = useSchemaForm(formSchema, { code: '' });
  const submitForm = form.handleSubmit(({ code }) => onSubmit(code));
  return (
    <ScrollContent>
      <TextField
        control={form.control}
        name="code"
        label={t('passes.check.code')}
        hint={t('passes.check.codeHint')}
        keyboardType="number-pad"
        autoFocus={autoFocus}
        onSubmitEditing={() => submitForm()}
        maxFontSizeMultiplier={1.4}
        style={styles.code}
      />
      <Button label={t('passes.check.submit')} onPress={submitForm} />
      {isCameraRefused && (
        <Notice tone="neutral" icon="camera-off-outline" message={t('passes.check.cameraRefused')}>
          <Button
            isCompact
            variant="text"
            label={t('passes.check.openSettings')}
            onPress={() => links.openSettings().catch(showError)}
          />
        </Notice>
      )}
    </ScrollContent>
  );
}

const useStyles = createStyles(() => ({
  code: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: 4, textAlign: 'center' },
}));
