import type { Transaction } from 'firebase-admin/firestore';

import { findSummary } from '@/domain/consumption';
import { AppError } from '@/domain/errors';
import { getReadingId, type Meter, METERS } from '@/domain/meter';
import { submitReadingsContract } from '@/domain/operations/meters';
import type { PhotoReference } from '@/domain/photo';
import { type Reading, READINGS, type Thousandths } from '@/domain/reading';
import { getReadingWindow } from '@/domain/readingWindow';
import type { Period } from '@/domain/time';
import type { User } from '@/domain/user';
import { requireMember } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord, getReference } from '@/functions/src/core/records';
import { attachPhotos, deletePhoto, readUploads } from '@/functions/src/photos/attachments';

import {
  assertActiveMeter,
  buildMonthlyReading,
  getTimezone,
  recordMeterActivity,
  writeReading,
} from './readings';

interface Submission {
  meter: Meter;
  period: Period;
  valueThousandths: Thousandths;
  photo: PhotoReference | undefined;
  /** The period's earlier reading, when this is a correction. */
  replacedReading: Reading | null;
}

/** Stores all of the readings or none. */
export const submitReadings = defineOperation(submitReadingsContract, {
  access: requireMember,
  handle: (dependencies, caller, { apartmentId, period, readings }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const [timezone, meterSnapshots, photos] = await Promise.all([
        getTimezone(dependencies, caller.membership.complexId),
        transaction.getAll(
          ...readings.map(({ meterId }) => getReference(dependencies, METERS, meterId)),
        ),
        readUploads(
          transaction,
          dependencies,
          caller,
          readings.flatMap(({ photoUrl }) => photoUrl ?? []),
        ),
      ]);
      const window = getReadingWindow(dependencies.clock.getTime(), timezone);
      if (!window.isOpen || window.period !== period) {
        throw new AppError('readingWindowClosed', `The window of period ${period} is not open.`, {
          period,
        });
      }

      const submissions = await Promise.all(
        readings.map(
          async ({ meterId, valueThousandths, photoUrl }, index): Promise<Submission> => {
            const meter = meterSnapshots[index]?.data();
            if (meter?.apartmentId !== apartmentId) {
              throw new AppError(
                'notFound',
                `Meter ${meterId} does not exist in apartment ${apartmentId}.`,
              );
            }
            const replacedReading = findSummary(meter, period)
              ? await findRecord(dependencies, READINGS, getReadingId(meterId, period), transaction)
              : null;
            return {
              meter,
              period,
              valueThousandths,
              replacedReading,
              photo: photos.find(({ url }) => url === photoUrl),
            };
          },
        ),
      );
      for (const submission of submissions)
        writeSubmission(transaction, dependencies, caller.user, submission);
      return null;
    }),
});

/** A correction without a new photo keeps the earlier one. */
function writeSubmission(
  transaction: Transaction,
  dependencies: ServerDependencies,
  user: User,
  { meter, period, valueThousandths, photo, replacedReading }: Submission,
): void {
  assertActiveMeter(meter);
  if (findSummary(meter, period)?.isLocked) {
    throw new AppError('readingLocked', `Staff recorded period ${period} of meter ${meter.id}.`, {
      serial: meter.serial,
    });
  }
  const reading = buildMonthlyReading(dependencies, user, meter, period, {
    valueThousandths,
    isRollover: false,
  });

  writeReading(transaction, dependencies, meter, {
    ...reading,
    photoUrl: photo?.url ?? replacedReading?.photoUrl ?? null,
    thumbnail: photo?.thumbnail ?? replacedReading?.thumbnail ?? null,
  });
  if (photo) {
    attachPhotos(
      transaction,
      dependencies,
      [photo],
      getReference(dependencies, READINGS, reading.id),
    );
    deletePhoto(transaction, dependencies, replacedReading?.photoUrl ?? null);
  }
  if (replacedReading) {
    recordMeterActivity(transaction, dependencies, user, 'meters.activity.corrected', meter, {
      from: replacedReading.valueThousandths,
      to: valueThousandths,
    });
  }
}
