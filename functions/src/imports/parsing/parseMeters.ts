import { getAccountKey } from '@/domain/apartment';
import { getMeterKey, MAXIMUM_SERIAL_LENGTH, type MeterKind } from '@/domain/meter';
import { parseReading, type Thousandths } from '@/domain/reading';

import { getCellText, isBlankCell } from './cells';
import {
  collectResult,
  createRowReaders,
  mergeRepeatedRows,
  type ParseResult,
  type ReadRow,
  type RowReader,
  type Table,
} from './rows';
import { findGroupMark, findMeterKind, parseGroupedReading } from './values';

interface ParsedMeter {
  accountNumber: string;
  kind: MeterKind;
  serial: string;
  valueThousandths: Thousandths;
}

/** Exports fill the columns of unused tariffs with a zero or a dash. */
function isBlankOrZero(text: string): boolean {
  return isBlankCell(text) || parseReading(text) === 0;
}

const READING_FIELDS = ['reading', 'nightReading'] as const;

/** `5,412` is 5.412, but it may be 5412 in a file that also has `1,870.5`. */
function reportAmbiguousReadings(readers: RowReader[]): void {
  const groupMark = readers
    .flatMap((reader) => READING_FIELDS.map((field) => findGroupMark(reader.getText(field))))
    .find(Boolean);
  if (!groupMark) return;
  const ambiguousPattern = new RegExp(`^[1-9]\\d{0,2}[${groupMark}]\\d{3}$`);
  for (const reader of readers) {
    for (const field of READING_FIELDS) {
      const isText = typeof reader.getCell(reader.findColumnIndex(field)) === 'string';
      if (isText && ambiguousPattern.test(reader.getText(field)))
        reader.reportError(field, 'ambiguousReading');
    }
  }
}

function readMeters({ columns }: Table, reader: RowReader): ReadRow<ParsedMeter>[] {
  const accountNumber = reader.readAccountNumber();
  const kind = reader.readValue('kind', findMeterKind, 'unknownMeterKind');
  const serial = reader.readIdentifier('serial', MAXIMUM_SERIAL_LENGTH);
  const valueThousandths = reader.readValue('reading', parseGroupedReading, 'invalidReading');

  const tariffCount = Number(reader.getText('tariffCount'));
  const extraIndex = columns.findIndex(
    ({ role }, index) =>
      role === 'extraReading' && !isBlankOrZero(getCellText(reader.getCell(index))),
  );
  if (tariffCount > 2) reader.reportError('tariffCount', 'tooManyTariffs');
  if (extraIndex >= 0) reader.reportError(extraIndex, 'tooManyTariffs');

  const nightText = reader.getText('nightReading');
  // A new two-tariff meter starts at zero on both registers.
  const isNewTwoTariffMeter =
    kind === 'electricity_day' &&
    tariffCount !== 1 &&
    valueThousandths === 0 &&
    parseReading(nightText) === 0;
  const hasNightReading = tariffCount === 2 || isNewTwoTariffMeter || !isBlankOrZero(nightText);
  if (hasNightReading && kind !== 'electricity_day')
    reader.reportError('nightReading', 'secondTariffNotElectric');
  const nightThousandths = hasNightReading
    ? reader.readValue('nightReading', parseGroupedReading, 'invalidReading')
    : null;

  if (reader.error || !accountNumber || !kind || !serial || valueThousandths === null) return [];
  const meters: ParsedMeter[] = [{ accountNumber, kind, serial, valueThousandths }];
  if (nightThousandths !== null)
    meters.push({
      accountNumber,
      kind: 'electricity_night',
      serial,
      valueThousandths: nightThousandths,
    });
  return meters.map((value) => ({ reader, value }));
}

export function parseMeters(table: Table): ParseResult<ParsedMeter> {
  const readers = createRowReaders(table).filter((reader) => !reader.isTotalsRow());
  reportAmbiguousReadings(readers);
  const rows = mergeRepeatedRows(
    readers.flatMap((reader) => readMeters(table, reader)),
    (meter) => `${getAccountKey(meter.accountNumber)}|${getMeterKey(meter)}`,
    (meter) => meter.valueThousandths,
    { field: 'serial', reason: 'repeatedMeter' },
  );
  return collectResult(readers, rows);
}
