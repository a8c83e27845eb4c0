import { screen, waitFor } from '@testing-library/react-native';

import { createApartmentSearchQuery } from '@/api/apartments';
import { APARTMENTS } from '@/domain/apartment';
import { BILLS } from '@/domain/bill';
import { BUILDING_PAGE_SIZE } from '@/domain/operations/apartments';
import { PASSES } from '@/domain/pass';
import { buildBill } from '@/test/factories/bills';
import { buildApartment, createHousehold } from '@/test/factories/core';
import { buildPass } from '@/test/factories/passes';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

async function openApartment({ staff }) {
  const app = await renderApp({ user: staff });
  await tapControl('Apartments');
  await tapControl(/^Building 2, apt 48/);
  return app;
}

test('an apartment is found by number, address, account or resident', async () => {
  const { complex, staff } = await createHousehold(database);
  const { backend } = await renderApp({ user: staff });
  const texts = [
    '48',
    'кв. 48',
    '2-48',
    'д. 2, кв. 48',
    '002 0048',
    '00200',
    'smir',
    'Smirnova Anna',
    '49',
    'Anna Ivanova',
  ];

  const results = await Promise.all(
    texts.map((text) => createApartmentSearchQuery(complex.id, text).fetchData(backend)),
  );

  expect(texts.filter((_, index) => results[index].length !== 1)).toEqual(['49', 'Anna Ivanova']);
});

test('an added apartment appears in the grid', async () => {
  const { staff } = await createHousehold(database);
  await renderApp({ user: staff });

  await tapControl('Apartments');
  await tapControl('Add apartments');
  await tapControl(/Add one apartment/);
  await typeText('Building', '2');
  await typeText('Apartment', '49');
  await typeText('Personal account', '0020049');
  await tapControl('Save');

  expect(await screen.findByLabelText('Building 2, apt 49, No bill')).toBeOnTheScreen();
});

test('a building past the first page of buildings can be chosen', async () => {
  const { complex, staff } = await createHousehold(database);
  const buildings = Array.from({ length: BUILDING_PAGE_SIZE }, (_, index) => String(10 + index));
  await Promise.all(
    buildings.map((building) =>
      database.putRecord(
        APARTMENTS,
        buildApartment(complex, { building, accountNumber: building }),
      ),
    ),
  );
  await renderApp({ user: staff });

  await tapControl('Apartments');
  await tapControl(`Building ${buildings.at(-1)}`, 'radio');

  expect(
    await screen.findByLabelText(`Building ${buildings.at(-1)}, apt 48, No bill`),
  ).toBeOnTheScreen();
});

test("the grid shows what share of the month's bills is collected", async () => {
  const { apartment, staff } = await createHousehold(database);
  await database.putRecord(BILLS, buildBill(apartment, { total: 300_000, status: 'paid' }));
  await database.putRecord(BILLS, buildBill(apartment, { total: 100_000, category: 'other' }));
  await renderApp({ user: staff });

  await tapControl('Apartments');

  expect(await screen.findByText('Collected 3,000.00 ₽ of 4,000.00 ₽')).toBeOnTheScreen();
  expect(screen.getByLabelText('75% Collected')).toBeOnTheScreen();
});

test('staff call a resident from the apartment page', async () => {
  const household = await createHousehold(database);
  const { phone } = await openApartment(household);

  await tapControl(`Call: ${household.resident.name}`);

  expect(phone.openedLinks).toEqual([`tel:${household.resident.phone}`]);
});

test('staff move a resident out', async () => {
  await openApartment(await createHousehold(database));

  await tapControl(/^Move out:/);
  await screen.findByText('Move this resident out?');
  await tapControl('Move out');

  expect(await screen.findByText('Nobody has linked this apartment yet.')).toBeOnTheScreen();
});

test("moving a resident out archives the resident's passes", async () => {
  const household = await createHousehold(database);
  const pass = await database.putRecord(PASSES, buildPass(household.apartment, household.resident));
  await openApartment(household);

  await tapControl(/^Move out:/);
  await screen.findByText('Move this resident out?');
  await tapControl('Move out');

  await waitFor(async () =>
    expect(await database.findRecord(PASSES, pass.id)).toMatchObject({ isArchived: true }),
  );
});

test('staff issue a single bill', async () => {
  await openApartment(await createHousehold(database));

  await tapControl('New bill');
  await typeText('Service 1', 'Key fob');
  await typeText('Amount 1, ₽', '1 250,5');
  await tapControl('Issue the bill');

  await screen.findByText('Correct');
  expect(screen.getByText('1,250.50 ₽')).toBeOnTheScreen();
});

test('a bill that is withdrawn as paid at the bank turns its tile to paid', async () => {
  const household = await createHousehold(database);
  await database.putRecord(BILLS, buildBill(household.apartment));
  await openApartment(household);

  await tapControl('Withdraw');
  await tapControl(/Paid at the bank/);
  await tapControl('Withdraw this bill');
  await screen.findByText('Bill withdrawn');
  await tapControl('Back');

  expect(await screen.findByLabelText('Building 2, apt 48, Paid')).toBeOnTheScreen();
});
