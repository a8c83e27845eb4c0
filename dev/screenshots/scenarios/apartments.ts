import type { Scenario } from '@/dev/screenshots/types';

export const scenarios: Scenario[] = [
  {
    name: 'apartments',
    user: 'staff',
    async runSteps({ t, tapControl, captureScreen, captureStates }) {
      await captureStates('apartments', () => tapControl(t('common.tabs.apartments')));
      await tapControl(t('common.tabs.apartments'));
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
      await typeText(t('apartments.search.label'), '17');
      await waitForText(address);
      await captureScreen('apartments-search');
      await tapControl(address);
      await captureScreen('apartments-page');
      await tapControl(t('common.tabs.requests'));
      await captureScreen('apartments-requests');
      await tapControl(t('common.back'));
      await tapControl(t('home.manage.meters'));
      await captureScreen('apartments-meters');
      await tapControl(t('common.back'));
      await tapControl(t('bills.detail.correct'));
      await captureScreen('apartments-bill-form');
      await tapControl(t('common.back'));
      await tapControl(t('apartments.residents.moveOut'));
      await captureScreen('apartments-move-out');
    },
  },
];
