import { switchComplex } from '@/dev/screenshots/complexSteps';
import type { Driver, Scenario } from '@/dev/screenshots/types';
import { EMPTY_COMPLEX_NAME } from '@/dev/seed/features/otherComplexes';
import { SEED_PASS_CODES } from '@/dev/seed/features/passes';

async function openPasses({ t, tapControl }: Driver): Promise<void> {
  await tapControl(new RegExp(`^${t('common.tabs.services')}$`));
  await tapControl(t('shop.passes'));
}

async function checkCode({ t, tapControl, typeText }: Driver, code: string): Promise<void> {
  await tapControl(t('passes.check.enterCode'));
  await typeText(t('passes.check.code'), code);
  await tapControl(new RegExp(`^${t('passes.check.submit')}$`));
}

async function captureCheckFaults(driver: Driver, name: string): Promise<void> {
  const states = { offline: 'offline', error: 'failing', loading: 'stalled' } as const;
  for (const [suffix, state] of Object.entries(states)) {
    await driver.setNetwork(state);
    await checkCode(driver, SEED_PASS_CODES.valid);
    await driver.captureScreen(`${name}-${suffix}`);
  }
}

export const scenarios: Scenario[] = [
  {
    name: 'passes',
    user: 'resident',
    runSteps: (driver) => driver.captureStates('passes', () => openPasses(driver)),
  },
  {
    name: 'passes-detail',
    user: 'resident',
    async runSteps(driver) {
      const { t, tapControl, captureScreen } = driver;
      await openPasses(driver);
      for (const status of ['pending', 'used'] as const) {
        await tapControl(t(`passes.statuses.${status}`));
        await captureScreen(`passes-detail-${status}`);
        await tapControl(t('common.back'));
      }
    },
  },
  {
    name: 'passes-form',
    user: 'resident',
    async runSteps({ t, tapControl, typeText, captureScreen }) {
      await tapControl(new RegExp(`^${t('home.newPass')}$`));
      await captureScreen('passes-form');
      await tapControl(t('passes.types.vehicle'));
      await typeText(t('passes.form.plate'), 'А12');
      await tapControl(t('passes.form.submit'));
      await captureScreen('passes-form-errors');
    },
  },
  {
    name: 'passes-queue',
    user: 'staff',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('passes-queue', () => tapControl(new RegExp(`^${t('passes.title')}`))),
  },
  {
    name: 'passes-staff',
    user: 'staff',
    async runSteps({ t, tapControl, setPhone, captureScreen }) {
      await setPhone({ cameraPermission: 'denied' });
      await tapControl(t('common.tabs.manage'));
      await tapControl(t('home.manage.checkPass'));
      await captureScreen('passes-staff-camera-refused');
    },
  },
  {
    name: 'passes-staff-check',
    user: 'staff',
    async runSteps(driver) {
      await driver.tapControl(driver.t('common.tabs.manage'));
      await driver.tapControl(driver.t('home.manage.checkPass'));
      await captureCheckFaults(driver, 'passes-staff-check');
    },
  },
  {
    name: 'guard-check',
    user: 'guard',
    async runSteps(driver) {
      await driver.captureScreen('guard-scanner');
      for (const [verdict, code] of Object.entries({ ...SEED_PASS_CODES, unknown: '00000000' })) {
        await checkCode(driver, code);
        await driver.captureScreen(`guard-verdict-${verdict}`);
      }
      await captureCheckFaults(driver, 'guard-verdict');
    },
  },
  {
    name: 'guard-expected',
    user: 'guard',
    async runSteps(driver) {
      const { t, tapControl, captureScreen, captureStates } = driver;
      await captureStates('guard-expected', () => tapControl(t('common.tabs.expected')), {
        canBeEmpty: false,
      });
      // The list is an operation's output, which the `empty` network state leaves as it is.
      await switchComplex(driver, EMPTY_COMPLEX_NAME);
      await tapControl(t('common.tabs.expected'));
      await captureScreen('guard-expected-empty');
    },
  },
  {
    name: 'guard-search',
    user: 'guard',
    async runSteps({ t, tapControl, typeText, waitForText, captureScreen }) {
      await tapControl(t('common.tabs.expected'));
      await typeText(t('passes.expected.search'), '000');
      await waitForText(t('common.nothingFound'));
      await captureScreen('guard-expected-no-match');
    },
  },
  {
    name: 'guard-log',
    user: 'guard',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('guard-log', () => tapControl(t('common.tabs.log'))),
  },
  {
    name: 'passes-detail-states',
    user: 'resident',
    runSteps: (driver) =>
      driver.captureStates(
        'passes-detail',
        async () => {
          await openPasses(driver);
          await driver.tapControl(driver.t('passes.statuses.active'));
        },
        {
          scrollToState: () =>
            driver.page.getByText(driver.t('passes.detail.revoke')).scrollIntoViewIfNeeded(),
        },
      ),
  },
];
