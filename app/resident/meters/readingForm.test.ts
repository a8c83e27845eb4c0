import { buildApartment, buildComplex } from '@/test/factories/core';
import { buildMeterHistory } from '@/test/factories/meters';

import { createReadingInputFormat } from './readingForm';

/** Its reading of December 2026 is 124.000. */
const { meter } = buildMeterHistory(buildApartment(buildComplex()), { consumptions: [4000] });

function restoreText(text, storedPeriod, currentPeriod) {
  const fields = { period: storedPeriod, textsByMeterId: { [meter.id]: text } };
  return createReadingInputFormat([meter], currentPeriod).restoreValues(fields, null)[meter.id]
    .value;
}

test('input of the current period is restored', () => {
  expect(restoreText('128', '2027-01', '2027-01')).toBe('128');
});

test('input of an earlier period is dropped', () => {
  expect(restoreText('128', '2027-01', '2027-02')).toBe('');
});

test('a correction that repeats the submitted value is dropped', () => {
  expect(restoreText('124.000', '2026-12', '2026-12')).toBe('');
});
