import {
  type ApartmentDetails,
  getAccountKey,
  getAddressKey,
  MAXIMUM_ADDRESS_PART_LENGTH,
} from '@/domain/apartment';

import {
  collectResult,
  createRowReaders,
  mergeRepeatedRows,
  type ParseResult,
  type ReadRow,
  type RowReader,
  type Table,
} from './rows';

function readApartment(reader: RowReader): ReadRow<ApartmentDetails>[] {
  const building = reader.readIdentifier('building', MAXIMUM_ADDRESS_PART_LENGTH);
  const number = reader.readIdentifier('number', MAXIMUM_ADDRESS_PART_LENGTH);
  const accountNumber = reader.readAccountNumber();
  if (!building || !number || !accountNumber) return [];
  return [{ reader, value: { building, number, accountNumber } }];
}

export function parseApartments(table: Table): ParseResult<ApartmentDetails> {
  const readers = createRowReaders(table).filter((reader) => !reader.isTotalsRow());
  const getAccount = ({ accountNumber }: ApartmentDetails): string => getAccountKey(accountNumber);
  const rowsByAccount = mergeRepeatedRows(
    readers.flatMap(readApartment),
    getAccount,
    getAddressKey,
    {
      field: 'accountNumber',
      reason: 'repeatedAccount',
    },
  );
  const rows = mergeRepeatedRows(rowsByAccount, getAddressKey, getAccount, {
    field: 'number',
    reason: 'repeatedAddress',
  });
  return collectResult(readers, rows);
}
