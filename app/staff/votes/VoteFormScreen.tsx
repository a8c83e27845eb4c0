import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteVote, useSaveVote } from '@/api/votes';
import type { RouteProps } from '@/app/navigation/types';
import { DateTimeField } from '@/app/shared/DateTimeField';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { type SchemaForm, useSchemaForm } from '@/components/form/useSchemaForm';
import { useRequiredConfirmation } from '@/components/form/useRequiredConfirmation';
import { useSubmission } from '@/components/form/useSubmission';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { type VoteContent, voteContentSchema } from '@/domain/operations/votes';
import { getDay, getDayEnd, shiftDay } from '@/domain/time';
import { MAXIMUM_OPTION_COUNT, MINIMUM_OPTION_COUNT, VOTE_KINDS } from '@/domain/vote';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';
import { useCurrentTime } from '@/lib/useCurrentTime';

const DEFAULT_DAY_COUNT = 7;

export function VoteFormScreen({ route }: RouteProps<'VoteForm'>): ReactElement {
  const { vote } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showError, showToast } = useDialogs();
  const { id: complexId, name, timezone } = useComplex();
  const { playHaptic } = useDependencies();
  const now = useCurrentTime();
  const saveVote = useSaveVote();
  const deleteVote = useDeleteVote();
  const requireConfirmation = useRequiredConfirmation();
  const form = useSchemaForm<VoteContent>(
    voteContentSchema,
    vote ?? {
      kind: 'vote',
      question: '',
      description: '',
      options: [t('votes.form.yes'), t('votes.form.no')],
      opensAt: null,
      closesAt: getDayEnd(shiftDay(getDay(now, timezone), DEFAULT_DAY_COUNT), timezone),
      onePerApartment: true,
    },
  );
  const { control } = form;
  const opensAt = useWatch({ control, name: 'opensAt' });

  function closeForm(message: string): void {
    showToast(message);
    navigation.goBack();
  }

  const submission = useSubmission(
    form,
    async (content) => {
      if (content.opensAt === null)
        await requireConfirmation({
          title: t('votes.form.openTitle'),
          message: t('votes.form.openMessage'),
          confirmLabel: t('votes.form.openConfirm'),
        });
      await saveVote.mutateAsync({ ...content, complexId, voteId: vote?.id ?? null });
      playHaptic('success');
      closeForm(t(content.opensAt === null ? 'votes.form.opened' : 'common.saved'));
    },
    { voteEndsBeforeStart: 'closesAt' },
  );

  async function confirmDeletion(voteId: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('votes.form.deleteTitle'),
      message: t('votes.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset();
    deleteVote.mutate(
      { complexId, voteId },
      { onSuccess: () => closeForm(t('votes.form.deleted')), onError: showError },
    );
  }

  return (
    <FormScreen
      title={t(vote ? 'votes.form.editTitle' : 'votes.form.createTitle')}
      subtitle={name}
      actions={
        vote
          ? [
              {
                icon: 'trash-can-outline',
                label: t('common.delete'),
                onPress: () => confirmDeletion(vote.id),
              },
            ]
          : []
      }
      submission={submission}
      submitLabel={t(opensAt === null ? 'votes.form.open' : 'votes.form.schedule')}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('votes.form.kind')}
        choices={VOTE_KINDS.map((value) => ({ value, label: t(`votes.kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="question"
        label={t('votes.form.question')}
        multiline
        submitBehavior="blurAndSubmit"
      />
      <TextField
        control={control}
        name="description"
        label={t('votes.form.description')}
        multiline
      />
      <OptionFields form={form} />
      <DateTimeField
        control={control}
        name="opensAt"
        label={t('votes.form.opensAt')}
        emptyText={t('votes.form.atOnce')}
        minimum={now}
      />
      <DateTimeField
        control={control}
        name="closesAt"
        label={t('votes.form.closesAt')}
        minimum={opensAt ?? now}
      />
      <SwitchField
        control={control}
        name="onePerApartment"
        label={t('votes.onePerApartment')}
        hint={t('votes.form.onePerApartmentHint')}
      />
      <Notice tone="info" message={t('votes.form.fixedHint')} />
    </FormScreen>
  );
}

function OptionFields({ form }: { form: SchemaForm<VoteContent> }): ReactElement {
  const { t } = useTranslation();
  const options = useWatch({ control: form.control, name: 'options' });

  function setOptions(nextOptions: string[]): void {
    form.clearErrors('options');
    form.setValue('options', nextOptions, { shouldDirty: true });
  }

  return (
    <>
      {options.map((_, index) => (
        <TextField
          key={`${index}-${options.length}`}
          control={form.control}
          name={`options.${index}`}
          label={t('votes.form.option', { position: index + 1 })}
          trailing={
            options.length > MINIMUM_OPTION_COUNT && (
              <IconButton
                icon="close"
                label={t('votes.form.removeOption', { position: index + 1 })}
                onPress={() => setOptions(options.filter((_, position) => position !== index))}
              />
            )
          }
        />
      ))}
      {options.length < MAXIMUM_OPTION_COUNT && (
        <Button
          label={t('votes.form.addOption')}
          icon="plus"
          variant="tonal"
          isCompact
          onPress={() => setOptions([...options, ''])}
        />
      )}
    </>
  );
}
