import { screen } from '@testing-library/react-native';

import { COMPLEXES } from '@/domain/complex';
import {
  buildComplex,
  createRandomId,
  createRandomPhone,
  createRoleHolder,
} from '@/test/factories/core';
import { readSampleFile } from '@/test/factories/imports';
import { database } from '@/test/support/clientDatabase';
import { approveApplicant, linkApartment, registerUser } from '@/test/support/journeys';
import { setPaymentDecision } from '@/test/support/paymentPage';
import { createPhone, renderApp, tapControl } from '@/test/support/renderApp';

async function importSample(phone, name) {
  phone.nextFile = readSampleFile(name);
  await tapControl('Choose a file');
  await tapControl('Continue');
  await tapControl('Import');
  await screen.findByText('Import finished');
  await tapControl('Done');
}

test('a new resident pays a bill that staff imported, and sees the receipt', async () => {
  const complex = await database.putRecord(
    COMPLEXES,
    buildComplex({ name: `Grove ${createRandomId()}` }),
  );
  const staff = await createRoleHolder(database, complex, 'staff');
  const { phone: staffPhone } = await renderApp({ user: staff });
  await tapControl('Manage');
  await tapControl(/Add apartments/);
  await importSample(staffPhone, 'apartments.csv');
  await tapControl('Bills');
  await tapControl('Import bills');
  await importSample(staffPhone, 'bills-column-per-service.csv');
  expect(await screen.findByText('16,106.40 ₽')).toBeOnTheScreen();

  const residentPhone = createPhone();
  await renderApp({ phone: residentPhone });
  await registerUser(createRandomPhone());
  await linkApartment(complex.name, '2', '48', '0020048');

  await renderApp({ phone: staffPhone });
  await approveApplicant();

  await renderApp({ phone: residentPhone });
  setPaymentDecision(residentPhone, 'approve');
  await tapControl('Payments');
  await tapControl('Pay 6,712.16 ₽');
  await screen.findByText('Utilities, December 2026');
  await tapControl('Pay 6,712.16 ₽');

  expect(await screen.findByText('Share PDF')).toBeOnTheScreen();
  expect(screen.getByText(/^PAY-/)).toBeOnTheScreen();
}, 240_000);
