import { screen, waitFor } from '@testing-library/react-native';

import { PASS_ENTRIES, PASSES } from '@/domain/pass';
import { MINUTE_MS } from '@/domain/time';
import { createHousehold } from '@/test/factories/core';
import { buildPass, buildPassEntry, PASS_CONTENT } from '@/test/factories/passes';
import { database } from '@/test/support/clientDatabase';
import { getTapCount, renderApp, tapControl } from '@/test/support/renderApp';

async function startWithPass(fields = {}) {
  const { apartment, resident, staff } = await createHousehold(database);
  const pass = await database.putRecord(PASSES, buildPass(apartment, resident, fields));
  await database.putRecord(PASS_ENTRIES, buildPassEntry(pass, staff, pass.validFrom + MINUTE_MS));
  return renderApp({ user: resident });
}

async function openPass(fields = {}) {
  const app = await startWithPass(fields);
  await tapControl('New pass');
  await tapControl('Passes');
  await tapControl(/Single use/);
  return app;
}

test("a recent guest's new QR code is three taps from Home", async () => {
  await startWithPass({ status: 'used' });

  await tapControl('New pass');
  await tapControl('Maria Ivanova');
  await tapControl('Create pass');

  expect(await screen.findByLabelText('QR code of the pass')).toBeOnTheScreen();
  expect(getTapCount()).toBe(3);
});

test('"Send to guest" shares the QR code and the digits in one document', async () => {
  const { phone } = await openPass({ code: '48271905' });

  await tapControl('Send to guest');

  await waitFor(() =>
    expect(phone.sharedPdfs).toMatchObject([{ html: expect.stringMatching(/<svg[^]*4827 1905/) }]),
  );
});

test("a guest's name stays text in the shared document", async () => {
  const { phone } = await openPass({ guestName: '<b>Maria</b>' });

  await tapControl('Send to guest');

  await waitFor(() => expect(phone.sharedPdfs[0].html).toContain('&#60;b&#62;Maria'));
});

test('a pass past its end is expired and has no QR code', async () => {
  await openPass({ validTo: PASS_CONTENT.validFrom + MINUTE_MS });

  await screen.findByText('Repeat pass');
  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code of the pass')).toBeNull();
});

test('the entries are listed', async () => {
  await openPass();

  expect(await screen.findByText('08:42')).toBeOnTheScreen();
});

test('a pass is revoked after a confirmation', async () => {
  await openPass();

  await tapControl('Revoke pass');
  await screen.findByText('Revoke this pass?');
  await tapControl('Revoke pass');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('a start that is moved past the end moves the end to that day', async () => {
  const { phone } = await startWithPass();
  phone.nextInstant = Date.parse('2027-01-22T10:00:00+03:00');
  await tapControl('New pass');

  await tapControl(/^From/);

  expect(await screen.findByLabelText('Until: 22 January, 23:59')).toBeOnTheScreen();
});
