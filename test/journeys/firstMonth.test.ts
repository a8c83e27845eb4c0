import { BILLS } from '@/domain/bill';
import { getMembershipId } from '@/domain/membership';
import { METERS } from '@/domain/meter';
import { getMonthSummaryContract } from '@/domain/operations/apartments';
import { getSetupStatusContract } from '@/domain/operations/complex';
import { runImportContract } from '@/domain/operations/imports';
import { approveMembershipsContract, linkApartmentContract } from '@/domain/operations/memberships';
import { submitReadingsContract } from '@/domain/operations/meters';
import { startPaymentContract } from '@/domain/operations/payments';
import { exportMonthlyReportContract } from '@/domain/operations/reports';
import { savePartnerContract } from '@/domain/operations/shop';
import {
  answerInvitationContract,
  getTeamContract,
  inviteMemberContract,
  listOwnInvitationsContract,
} from '@/domain/operations/team';
import { USERS } from '@/domain/user';
import { createComplex } from '@/functions/src/complex/createComplex';
import { buildImportInput, readSampleFile } from '@/test/factories/imports';
import { createRandomEmail, receiveCode, submitCode } from '@/test/support/accounts';
import { completePayment } from '@/test/support/paymentServer';
import { createTestServer } from '@/test/support/server';
import { readWorkbookRows } from '@/test/support/workbooks';

async function registerAccount(server, contact) {
  const input = { contact, purpose: 'register' };
  await submitCode(server, { ...input, code: await receiveCode(server, input) });
  const [user] = await server.database.listRecords(
    USERS,
    contact.includes('@') ? { email: contact } : { phone: contact },
  );
  return user;
}

async function joinTeam(server, contact) {
  const user = await registerAccount(server, contact);
  const [invitation] = await server.callOperation(user, listOwnInvitationsContract, {});
  await server.callOperation(user, answerInvitationContract, {
    invitationId: invitation.id,
    isAccepted: true,
  });
  return user;
}

test('a company goes from an empty database through a month, and its exports add up to the kopeck', async () => {
  const server = await createTestServer();
  const staffEmail = createRandomEmail();
  const { complex } = await createComplex(server.dependencies, {
    name: 'Birch Grove',
    timezone: 'Europe/Moscow',
    contact: staffEmail,
  });
  const complexId = complex.id;
  const staff = await joinTeam(server, staffEmail);
  const callAsStaff = (contract, input = {}) =>
    server.callOperation(staff, contract, { complexId, ...input });

  // The team.
  const { partnerId } = await callAsStaff(savePartnerContract, {
    partnerId: null,
    name: 'Spring Water',
    description: 'Water',
    active: true,
    logoUrl: null,
  });
  await callAsStaff(inviteMemberContract, {
    contact: '+79160000001',
    role: 'guard',
    partnerId: null,
  });
  await callAsStaff(inviteMemberContract, { contact: '+79160000002', role: 'partner', partnerId });
  await joinTeam(server, '+79160000001');
  await joinTeam(server, '+79160000002');
  expect((await callAsStaff(getTeamContract)).members).toMatchObject([
    { role: 'staff' },
    { role: 'guard' },
    { role: 'partner', partnerName: 'Spring Water' },
  ]);

  // The three files.
  await callAsStaff(
    runImportContract,
    buildImportInput(complex, 'apartments', readSampleFile('apartments.csv')),
  );
  await callAsStaff(
    runImportContract,
    buildImportInput(complex, 'meters', readSampleFile('meters.csv')),
  );
  await callAsStaff(
    runImportContract,
    buildImportInput(complex, 'bills', readSampleFile('bills-column-per-service.csv')),
  );
  expect(await callAsStaff(getSetupStatusContract)).toEqual({
    apartments: true,
    meters: true,
    team: true,
    bills: true,
  });

  // A resident joins, pays and submits readings.
  const resident = await registerAccount(server, '+79160000003');
  const { apartmentId } = await server.callOperation(resident, linkApartmentContract, {
    complexId,
    building: '2',
    number: '48',
    accountNumber: '0020048',
  });
  await callAsStaff(approveMembershipsContract, {
    membershipIds: [getMembershipId(resident.id, apartmentId)],
  });
  const [bill] = await server.database.listRecords(BILLS, { apartmentId });
  const { paymentId } = await server.callOperation(resident, startPaymentContract, {
    apartmentId,
    subjectType: 'bill',
    subjectId: bill.id,
  });
  await completePayment(server, paymentId);
  const meters = await server.database.listRecords(METERS, { apartmentId });
  await server.callOperation(resident, submitReadingsContract, {
    apartmentId,
    period: '2027-01',
    readings: meters.map(({ id, openingThousandths }) => ({
      meterId: id,
      valueThousandths: openingThousandths + 3125,
      photoUrl: null,
    })),
  });

  // The file's total of 16,106.40 is 6,712.16 paid, 9,569.95 owed and a credit of 175.71.
  const exportReport = async (report) =>
    readWorkbookRows(await callAsStaff(exportMonthlyReportContract, { report, period: '2027-01' }));
  expect((await exportReport('payments')).Totals.at(-1)).toEqual({
    Payee: 'Total',
    Received: 6712.16,
    Refunded: 0,
    Net: 6712.16,
  });
  expect(
    (await exportReport('debtors')).Debtors.map((row) => [
      row['Personal account'],
      row['Total owed'],
    ]),
  ).toEqual([
    ['0010001', 4099.45],
    ['0010012', 5470.5],
    [null, 9569.95],
  ]);
  expect(await callAsStaff(getMonthSummaryContract, { period: null })).toEqual({
    period: '2026-12',
    collected: 671_216,
    outstanding: 956_995,
  });
  const readings = await exportReport('readings');
  expect(readings.Readings.map((row) => row.Reading).sort((left, right) => left - right)).toEqual([
    89.375, 123.125, 1873.625, 5415.125,
  ]);
  expect(readings['Not submitted'].map((row) => row['Personal account'])).toEqual([
    '0010001',
    '0010001',
  ]);
});
