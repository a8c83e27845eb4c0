import { switchComplex } from '@/dev/screenshots/complexSteps';
import type { Driver, Scenario } from '@/dev/screenshots/types';
import { EMPTY_COMPLEX_NAME } from '@/dev/seed/features/otherComplexes';

async function openSection(
  { t, tapControl }: Driver,
  section: 'team' | 'activity' | 'settings' | 'exports',
): Promise<void> {
  await tapControl(t('common.tabs.manage'));
  await tapControl(t(`home.manage.${section}`));
}

async function openPartnerInvitation({ t, tapControl }: Driver): Promise<void> {
  await tapControl(t('team.invite'));
  await tapControl(t('common.roles.partner'));
}

export const scenarios: Scenario[] = [
  {
    name: 'complex-team',
    user: 'staff',
    async runSteps(driver) {
      const { t, tapControl, captureScreen } = driver;
      await driver.captureStates('complex-team', () => openSection(driver, 'team'), {
        canBeEmpty: false,
      });
      // A team always has its caller, so it has no empty state.
      await switchComplex(driver, EMPTY_COMPLEX_NAME);
      await openSection(driver, 'team');
      await captureScreen('complex-team-new-complex');
      await openPartnerInvitation(driver);
      await captureScreen('complex-invite-empty');
      await tapControl(t('team.form.send'));
      await captureScreen('complex-invite-errors');
    },
  },
  {
    name: 'complex-invite',
    user: 'staff',
    runSteps: (driver) =>
      driver.captureStates(
        'complex-invite',
        async () => {
          await openSection(driver, 'team');
          await openPartnerInvitation(driver);
        },
        // The Team screen loads the partners.
        { faultyTapCount: 3, canBeEmpty: false },
      ),
  },
  {
    name: 'complex-invitation',
    user: 'neighbour',
    async runSteps({ t, tapControl, waitForText, captureScreen }) {
      await tapControl(t('common.tabs.more'));
      await waitForText(t('team.offer.accept'));
      await captureScreen('complex-invitation');
    },
  },
  {
    name: 'complex-activity',
    user: 'staff',
    runSteps: (driver) =>
      driver.captureStates('complex-activity', () => openSection(driver, 'activity')),
  },
  {
    name: 'complex-settings',
    user: 'staff',
    async runSteps(driver) {
      await openSection(driver, 'settings');
      await driver.captureScreen('complex-settings');
    },
  },
  {
    name: 'complex-setup',
    user: 'staff',
    async runSteps(driver) {
      const { t, tapControl, waitForText, captureScreen } = driver;
      await tapControl(t('common.tabs.manage'));
      await captureScreen('complex-manage');
      await switchComplex(driver, EMPTY_COMPLEX_NAME);
      await tapControl(t('common.tabs.manage'));
      await waitForText(t('complex.setup.title'));
      await captureScreen('complex-setup');
    },
  },
  {
    name: 'complex-reports',
    user: 'staff',
    async runSteps(driver) {
      const { t, tapControl, captureScreen } = driver;
      await openSection(driver, 'exports');
      await captureScreen('complex-reports');
      await tapControl(t('bills.form.period'));
      await captureScreen('complex-month-picker');
      await driver.captureStates('complex-vote-reports', async () => {
        await openSection(driver, 'exports');
        await tapControl(t('reports.votes.title'));
      });
    },
  },
];
