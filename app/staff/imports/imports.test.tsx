import { screen, waitFor } from '@testing-library/react-native';

import { BILLS } from '@/domain/bill';
import { createHousehold } from '@/test/factories/core';
import { buildTextFile } from '@/test/factories/imports';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl } from '@/test/support/renderApp';

async function pickBillsFile(lines) {
  const { apartment, staff } = await createHousehold(database);
  const { phone } = await renderApp({ user: staff });
  phone.nextFile = buildTextFile(lines);
  await tapControl('Manage');
  await tapControl('Bills');
  await tapControl('Import bills');
  await tapControl('Choose a file');
  return { phone, listBills: () => database.listRecords(BILLS, { apartmentId: apartment.id }) };
}

async function confirmImport() {
  await tapControl('Import');
  await screen.findByText('Import finished');
}

test('a file without a header is mapped by hand, and its month is picked in the preview', async () => {
  const { listBills } = await pickBillsFile(['0020048;3 100,00']);

  await tapControl(/Column A/);
  await tapControl(/Personal account/, 'radio');
  await tapControl(/Column B/);
  await screen.findByRole('heading', { name: 'Column B' });
  await tapControl(/Total/, 'radio');
  await tapControl('Continue');
  await tapControl('Month: December 2026');
  await tapControl('Oct');
  await screen.findByText('1 bill · October 2026');
  await confirmImport();

  expect(await listBills()).toMatchObject([
    { period: '2026-10', total: 310_000, dueDate: '2026-11-15' },
  ]);
});

test('rows in error block the import until staff leave them out', async () => {
  await pickBillsFile(['Л/С;Период;Итого', '0020048;12.2026;100', '0020048;11.2026;сто']);
  await tapControl('Continue');

  expect(await screen.findByText('Row 3, column “Итого”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await tapControl('Leave out the rows with errors');
  await confirmImport();
});

test('a PDF is refused with what to save it as', async () => {
  await pickBillsFile(['%PDF-1.7']);

  expect(await screen.findByText(/Export the same data as XLSX or CSV/)).toBeOnTheScreen();
});

test('staff withdraw a whole import', async () => {
  const { listBills } = await pickBillsFile(['Л/С;Период;Итого', '0020048;12.2026;100']);
  await tapControl('Continue');
  await confirmImport();
  await tapControl('Done');

  await tapControl('Withdraw');
  await tapControl(/Issued in error/);
  await tapControl('Withdraw this import');

  await waitFor(async () =>
    expect(await listBills()).toMatchObject([{ withdrawalReason: 'issued_in_error' }]),
  );
});
