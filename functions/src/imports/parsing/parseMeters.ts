import { getAccountKey } from '@/domain/apartment';
import { convertToLatinLookalikes } from '@/domain/lookalikes';
import { MAXIMUM_SERIAL_LENGTH, type MeterKind } from '@/domain/meter';
import { parseReading, type Thousandths } from '@/domain/reading';

import { getCellText } from './cells';
import {
  collectResult,
  createRowReaders,
  mergeRepeatedRows,
  type ParseResult,
  type ReadRow,
  type RowReader,
  type Table,
} from './rows';
import { findMeterKind, parseGroupedReading } from './values';

export interface ParsedMeter {
  accountNumber: string;
  kind: MeterKind;
  serial: string;
  valueThousandths: Thousandths;
}

/** Identifies a meter within an apartment. */
export function getMeterKey({ kind, serial }: Pick<ParsedMeter, 'kind' | 'serial'>): string {
  return `${kind}|${convertToLatinLookalikes(serial.replace(/\s/g, ''))}`;
}

/** Exports fill the columns of unused tariffs with a zero or a dash. */
function isBlankOrZero(text: string): boolean {
  return /^[-–—]?$/.test(text) || parseReading(text) === 0;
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
  const rows = mergeRepeatedRows(
    readers.flatMap((reader) => readMeters(table, reader)),
    (meter) => `${getAccountKey(meter.accountNumber)}|${getMeterKey(meter)}`,
    (meter) => meter.valueThousandths,
    { field: 'serial', reason: 'repeatedMeter' },
  );
  return collectResult(readers, rows);
}
