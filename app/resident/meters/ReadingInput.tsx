import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMeterFormats } from '@/app/shared/meters/appearance';
import { PhotoSourceSheet } from '@/app/shared/PhotoSourceSheet';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { JpegImage } from '@/components/JpegImage';
import { Row } from '@/components/Stack';
import type { Meter } from '@/domain/meter';
import { parseReading } from '@/domain/reading';
import type { ReadingWindow } from '@/domain/readingWindow';
import { createStyles, usePalette } from '@/styles/theme';
import { fonts, spacing } from '@/styles/tokens';

import { assessValue, type ReadingFormOutput, type ReadingFormValues } from './readingForm';

interface ReadingInputProps {
  control: Control<ReadingFormValues, unknown, ReadingFormOutput>;
  meter: Meter;
  readingWindow: ReadingWindow;
}

/** One meter's value and photo, with the consumption below while the resident types. */
export function ReadingInput({
  control,
  meter,
  readingWindow: { period, isOpen },
}: ReadingInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { name, formatAmount } = useMeterFormats(meter.kind);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const text = useWatch({ control, name: `${meter.id}.value` });
  const { field: photoField } = useController({ control, name: `${meter.id}.photo` });
  const photo = photoField.value;
  const assessment = assessValue(meter, period, parseReading(text));
  const meterLabel = { meter: `${name} ${t('meters.serial', { serial: meter.serial })}` };
  const hintKey = assessment?.isUnusual ? 'meters.form.unusualHint' : 'meters.used';

  return (
    <>
      <TextField
        control={control}
        name={`${meter.id}.value`}
        label={t('meters.form.reading', meterLabel)}
        isLabelHidden
        placeholder={t('meters.form.placeholder')}
        hint={assessment ? t(hintKey, { amount: formatAmount(assessment.consumption) }) : undefined}
        keyboardType="decimal-pad"
        editable={isOpen}
        style={text !== '' && styles.value}
        trailing={
          <Row gap={0}>
            {photo && <JpegImage base64={photo.thumbnail} style={styles.thumbnail} />}
            <IconButton
              icon={photo ? 'close' : 'camera-outline'}
              label={t(photo ? 'meters.form.removePhoto' : 'meters.form.addPhoto', meterLabel)}
              color={palette.primary}
              isDisabled={!isOpen}
              onPress={() => (photo ? photoField.onChange(null) : setIsChoosingSource(true))}
            />
          </Row>
        }
      />
      {isChoosingSource && (
        <PhotoSourceSheet
          maximumCount={1}
          onPick={([pickedPhoto]) => photoField.onChange(pickedPhoto ?? null)}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  value: { fontFamily: fonts.semiBold, fontSize: 18 },
  thumbnail: { width: 38, height: 38, borderRadius: spacing.small },
}));
