import { screen } from '@testing-library/react-native';

import { BILLS } from '@/domain/bill';
import { INVITATIONS } from '@/domain/invitation';
import { MEMBERSHIPS } from '@/domain/membership';
import { BALLOTS, VOTES } from '@/domain/vote';
import { buildBill } from '@/test/factories/bills';
import {
  buildApartment,
  buildMembership,
  createHousehold,
  createResident,
} from '@/test/factories/core';
import { buildInvitation } from '@/test/factories/team';
import { buildBallot, buildVote } from '@/test/factories/votes';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl } from '@/test/support/renderApp';

let household;

beforeEach(async () => {
  household = await createHousehold(database);
});

describe('with a bill in a second apartment', () => {
  beforeEach(async () => {
    const secondApartment = buildApartment(household.complex, { building: '1', number: '5' });
    await database.putRecord(
      MEMBERSHIPS,
      buildMembership(household.resident, secondApartment, { createdAt: 0 }),
    );
    await database.putRecord(BILLS, buildBill(secondApartment));
    await renderApp({ user: household.resident });
  });

  test('the switcher shows its amount due', async () => {
    await tapControl(/Building 2, apt 48/);

    expect(await screen.findByText('6,712.16 ₽ due')).toBeOnTheScreen();
  });

  test('the switcher opens its Home', async () => {
    await tapControl(/Building 2, apt 48/);

    await tapControl(/Building 1, apt 5/);

    expect(await screen.findByText('6,712.16 ₽')).toBeOnTheScreen();
  });

  test('Payments leads to it', async () => {
    await tapControl('Payments');

    await tapControl(/Your other apartment has 6,712.16/);

    expect(await screen.findByText('6,712.16 ₽')).toBeOnTheScreen();
  });
});

test('the badge of Votes leaves out a vote that the resident has answered', async () => {
  const { complex, apartment, resident } = household;
  const answeredVote = await database.putRecord(VOTES, buildVote(complex));
  await database.putRecord(VOTES, buildVote(complex));
  await database.putRecord(
    BALLOTS,
    buildBallot(answeredVote, { userId: resident.id, apartmentId: apartment.id }),
  );

  await renderApp({ user: resident });

  expect(await screen.findByLabelText('Votes, 1')).toBeOnTheScreen();
});

test('a pending member accepts an invitation on Home', async () => {
  const applicant = await createResident(database, household.apartment, { status: 'pending' });
  await database.putRecord(INVITATIONS, buildInvitation(household.complex, applicant.phone));
  await renderApp({ user: applicant });

  await tapControl('Accept');

  expect(await screen.findByRole('tab', { name: 'Check pass' })).toBeOnTheScreen();
});
