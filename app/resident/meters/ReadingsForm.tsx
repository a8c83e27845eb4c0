import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftQueue, useDrafts } from '@/api/drafts';
import { useReadingWindow } from '@/api/meters';
import { useSendForm } from '@/app/resident/drafts/useSendForm';
import { useStoredInput } from '@/app/resident/drafts/useStoredInput';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { Notice } from '@/components/Notice';
import { findSummary } from '@/domain/consumption';
import type { DraftOfKind, DraftReading } from '@/domain/draft';
import { AppError } from '@/domain/errors';
import type { Meter } from '@/domain/meter';
import { formatReading } from '@/domain/reading';
import { useMembership } from '@/lib/session';

import { MeterCard, QueuedValue, SubmittedValue } from './MeterCard';
import {
  assessValue,
  convertToDraft,
  createEmptyReadingForm,
  createReadingFormSchema,
  createReadingInputFormat,
  type ReadingFormOutput,
  type ReadingFormValues,
} from './readingForm';
import { ReadingInput } from './ReadingInput';
import { RefusedReadingsCard } from './RefusedReadingsCard';

export function ReadingsForm({
  meters,
  header,
}: {
  meters: Meter[];
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAddress, formatDay, language } = useFormats();
  const { askConfirmation, showError } = useDialogs();
  const membership = useMembership();
  const residenceLabel = useResidenceLabel();
  const readingWindow = useReadingWindow();
  const { period, isOpen, opensOn, closesOn } = readingWindow;
  const queue = useDraftQueue();
  const drafts = useDrafts('readings');
  const sendForm = useSendForm();
  const [correctedMeterIds, setCorrectedMeterIds] = useState<string[]>([]);
  const [editedDraftId, setEditedDraftId] = useState<string | null>(null);
  const form = useSchemaForm<ReadingFormValues, ReadingFormOutput>(
    createReadingFormSchema(meters, period),
    createEmptyReadingForm(meters),
  );
  useStoredInput(form, createReadingInputFormat(meters, period));
  // A meter with input keeps its field, also when another resident submits it meanwhile.
  const { dirtyFields, isDirty } = form.formState;

  async function confirmUnusualValues(output: ReadingFormOutput): Promise<boolean> {
    const unusualMeters = meters.filter(
      (meter) => assessValue(meter, period, output[meter.id]?.value)?.isUnusual,
    );
    if (unusualMeters.length === 0) return true;
    const lines = unusualMeters.map(
      ({ id, kind }) =>
        `${t(`meters.kinds.${kind}`)}: ${formatReading(output[id]?.value ?? 0, language)}`,
    );
    return askConfirmation({
      title: t('meters.form.unusualTitle'),
      message: `${lines.join('\n')}\n\n${t('meters.form.unusualMessage')}`,
      confirmLabel: t('meters.form.unusualConfirm'),
      cancelLabel: t('meters.form.unusualCancel'),
    });
  }

  const submission = useSubmission(form, async (output) => {
    const { readings, photos } = convertToDraft(output);
    if (readings.length === 0) throw new AppError('readingsMissing', 'No meter has a value.');
    if (!(await confirmUnusualValues(output))) return;
    await sendForm(
      { kind: 'readings', apartmentId: membership.apartmentId, period, readings },
      photos,
    );
    if (editedDraftId) await queue.removeDraft(editedDraftId);
    setEditedDraftId(null);
    setCorrectedMeterIds([]);
    form.reset();
  });

  function fillValue(meterId: string, valueThousandths: number): void {
    form.setValue(`${meterId}.value`, formatReading(valueThousandths, language), {
      shouldDirty: true,
    });
  }

  function canEditDraft(draft: DraftOfKind<'readings'>): boolean {
    const hasAllMeters = draft.readings.every(({ meterId }) =>
      meters.some(({ id }) => id === meterId),
    );
    return isOpen && draft.period === period && hasAllMeters;
  }

  async function editDraft({ id, readings }: DraftOfKind<'readings'>): Promise<void> {
    const photos = await queue.readPhotos(id);
    for (const { meterId, valueThousandths, photoIndex } of readings) {
      fillValue(meterId, valueThousandths);
      form.setValue(`${meterId}.photo`, photoIndex === null ? null : (photos[photoIndex] ?? null));
    }
    setEditedDraftId(id);
  }

  function findQueuedReading(meter: Meter): DraftReading | undefined {
    return drafts
      .flatMap((draft) => (draft.refusal ? [] : draft.readings))
      .find(({ meterId }) => meterId === meter.id);
  }

  function renderMeterState(meter: Meter): ReactElement {
    const summary = findSummary(meter, period);
    const queuedReading = findQueuedReading(meter);
    if (queuedReading) return <QueuedValue meter={meter} value={queuedReading.valueThousandths} />;
    if (!summary || dirtyFields[meter.id]?.value || correctedMeterIds.includes(meter.id)) {
      return <ReadingInput control={form.control} meter={meter} readingWindow={readingWindow} />;
    }
    const startCorrection = (): void => {
      fillValue(meter.id, summary.valueThousandths);
      setCorrectedMeterIds([...correctedMeterIds, meter.id]);
    };
    return (
      <SubmittedValue
        meter={meter}
        summary={summary}
        onCorrect={isOpen ? startCorrection : undefined}
      />
    );
  }

  const isComplete = meters.every((meter) => findSummary(meter, period));
  const isAllSent = meters.every((meter) => findSummary(meter, period) ?? findQueuedReading(meter));
  return (
    <FormScreen
      title={t('meters.title')}
      subtitle={
        isOpen && !isComplete
          ? `${formatAddress(membership)} · ${t('meters.form.submitBy', { day: formatDay(closesOn) })}`
          : residenceLabel
      }
      submission={submission}
      confirmsDiscard={false}
      submitLabel={t('meters.form.submit')}
      isSubmitDisabled={!isOpen || (isAllSent && !isDirty)}
    >
      {header}
      {!isOpen && (
        <Notice
          tone="info"
          icon="calendar-clock-outline"
          title={t('meters.form.closed')}
          message={t('meters.form.nextWindow', { day: formatDay(opensOn) })}
        />
      )}
      {isOpen && isComplete && drafts.length === 0 && (
        <Notice
          tone="success"
          message={t('meters.form.complete', { period, day: formatDay(closesOn) })}
        />
      )}
      {drafts
        .filter(({ id, refusal }) => refusal && id !== editedDraftId)
        .map((draft) => (
          <RefusedReadingsCard
            key={draft.id}
            draft={draft}
            meters={meters}
            onEdit={canEditDraft(draft) ? () => editDraft(draft).catch(showError) : undefined}
          />
        ))}
      {meters.map((meter) => (
        <MeterCard key={meter.id} meter={meter} period={period}>
          {renderMeterState(meter)}
        </MeterCard>
      ))}
    </FormScreen>
  );
}
