import { switchComplex } from '@/dev/screenshots/complexSteps';
import type { Driver, Scenario } from '@/dev/screenshots/types';
import { EMPTY_COMPLEX_NAME } from '@/dev/seed/features/otherComplexes';

async function openApartment({ t, tapControl }: Driver): Promise<void> {
  await tapControl(t('common.tabs.apartments'));
  await tapControl(t('common.building', { building: '2' }));
  await tapControl(t('common.apartmentAddress', { building: '2', number: '17' }));
}

export const scenarios: Scenario[] = [
  {
    name: 'apartments',
    user: 'staff',
    async runSteps(driver) {
      const { t, tapControl, captureScreen, captureStates } = driver;
      await captureStates('apartments', () => tapControl(t('common.tabs.apartments')), {
        canBeEmpty: false,
      });
      // The month's totals load apart from the grid and have no skeleton to wait for.
      await tapControl(t('common.tabs.apartments'));
      await driver.waitForText(/^\d+%$/);
      await captureScreen('apartments');
      // The grid is an operation's output, which the `empty` network state leaves as it is.
      await switchComplex(driver, EMPTY_COMPLEX_NAME);
      await tapControl(t('common.tabs.apartments'));
      await captureScreen('apartments-empty');
      await tapControl(t('apartments.add'));
      await captureScreen('apartments-add');
      await tapControl(t('apartments.addOne'));
      await tapControl(t('common.save'));
      await captureScreen('apartments-form-errors');
    },
  },
  {
    name: 'apartments-page-states',
    user: 'staff',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('apartments-bills', async () => {
        await tapControl(t('common.tabs.apartments'));
        await tapControl(t('common.building', { building: '3' }));
        await tapControl(t('common.apartmentAddress', { building: '3', number: '24' }));
      }),
  },
  {
    name: 'apartments-page',
    user: 'staff',
    async runSteps({ t, tapControl, typeText, waitForText, captureScreen }) {
      const address = t('common.apartmentAddress', { building: '2', number: '17' });
      await tapControl(t('common.tabs.apartments'));
      await tapControl(t('common.search'));
      await captureScreen('apartments-search-prompt');
      await typeText(t('apartments.search.label'), '17');
      await waitForText(address);
      await tapControl(address);
      await captureScreen('apartments-page');
      await tapControl(t('bills.detail.correct'));
      await captureScreen('apartments-bill-form');
      await tapControl(t('common.back'));
      await tapControl(t('apartments.residents.moveOut'));
      await captureScreen('apartments-move-out');
    },
  },
  {
    name: 'apartments-requests-states',
    user: 'staff',
    runSteps: (driver) =>
      driver.captureStates('apartments-requests', async () => {
        await openApartment(driver);
        await driver.tapControl(driver.t('common.tabs.requests'));
      }),
  },
  {
    name: 'apartments-meters-states',
    user: 'staff',
    runSteps: (driver) =>
      driver.captureStates('apartments-meters', async () => {
        await openApartment(driver);
        await driver.tapControl(driver.t('home.manage.meters'));
      }),
  },
  {
    name: 'apartments-search-states',
    user: 'staff',
    runSteps: ({ t, tapControl, typeText, captureStates }) =>
      captureStates('apartments-search', async () => {
        await tapControl(t('common.tabs.apartments'));
        await tapControl(t('common.search'));
        await typeText(t('apartments.search.label'), '17');
      }),
  },
  {
    name: 'apartments-applicants',
    user: 'staff',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('apartments-applicants', () =>
        tapControl(new RegExp(`^${t('memberships.queue.tab')}`)),
      ),
  },
];
