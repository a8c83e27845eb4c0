import type { Driver, Scenario } from '@/dev/screenshots/types';
import { TEST_PASSWORD } from '@/dev/seed/people';

async function captureFromMenu(
  { t, tapControl, captureScreen }: Driver,
  screenNames: Record<string, string>,
): Promise<void> {
  for (const [name, label] of Object.entries(screenNames)) {
    await tapControl(label);
    await captureScreen(name);
    await tapControl(t('common.back'));
  }
}

export const scenarios: Scenario[] = [
  {
    name: 'auth-sign-in',
    user: null,
    async runSteps({ t, tapControl, typeText, waitForText, captureScreen }) {
      await captureScreen('auth-sign-in');
      await typeText(t('accounts.contact'), '+7 900 000-11-22');
      await typeText(t('accounts.password'), 'wrong password');
      await tapControl(t('accounts.signIn'));
      await waitForText(t('errors.invalidCredentials'));
      await captureScreen('auth-sign-in-error');
      await tapControl(t('accounts.forgotPassword'));
      await captureScreen('auth-forgot-password');
      await tapControl(t('accounts.getCode'));
      await waitForText(t('accounts.code.setPassword'));
      await captureScreen('auth-reset-password');
    },
  },
  {
    name: 'auth-register',
    user: null,
    async runSteps({ t, tapControl, typeText, waitForText, captureScreen }) {
      await tapControl(t('accounts.register'));
      await typeText(t('accounts.name'), 'Иван Петров');
      await typeText(t('accounts.contact'), '8 900 000 11 33');
      await typeText(t('accounts.password'), TEST_PASSWORD);
      await tapControl(t('accounts.getCode'));
      await captureScreen('auth-register');
      await typeText(t('accounts.repeatedPassword'), TEST_PASSWORD);
      await tapControl(t('accounts.getCode'));
      await waitForText(t('accounts.code.title'));
      await typeText(t('accounts.code.label'), '4827');
      await captureScreen('auth-code');
    },
  },
  {
    name: 'link-apartment',
    user: 'newcomer',
    async runSteps({ t, tapControl, typeText, waitForText, setNetwork, captureScreen }) {
      await captureScreen('link-apartment');
      await tapControl(t('memberships.link.complex'));
      await captureScreen('link-apartment-complexes');
      await setNetwork('offline');
      await captureScreen('link-apartment-complexes-offline');
      await setNetwork('failing');
      await typeText(t('common.search'), 'Дубрава');
      await waitForText(t('common.loadFailed'));
      await captureScreen('link-apartment-complexes-error');
      await setNetwork('online');
      await tapControl(t('common.retry'));
      await waitForText(t('common.nothingFound'));
      await captureScreen('link-apartment-complexes-empty');
      await setNetwork('stalled');
      await typeText(t('common.search'), 'Сосны');
      await captureScreen('link-apartment-complexes-loading');
      await setNetwork('online');
      await typeText(t('common.search'), 'Бер');
      await tapControl('Берёзовая роща');
      await typeText(t('memberships.link.building'), '2');
      await typeText(t('memberships.link.number'), '48');
      await typeText(t('memberships.link.accountNumber'), '002 0049');
      await tapControl(t('memberships.link.submit'));
      await waitForText(t('errors.apartmentMismatch'));
      await captureScreen('link-apartment-mismatch');
    },
  },
  {
    name: 'home-pending',
    user: 'applicant',
    runSteps: ({ captureStates }) => captureStates('home-pending', () => Promise.resolve()),
  },
  {
    name: 'home-switcher',
    user: 'resident',
    async runSteps({ tapControl, captureScreen }) {
      await tapControl('Берёзовая роща');
      await captureScreen('home-switcher');
    },
  },
  {
    name: 'inbox',
    user: 'resident',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('inbox', () => tapControl(t('inbox.title'))),
  },
  {
    name: 'more',
    user: 'resident',
    async runSteps(driver) {
      const { t, tapControl, captureScreen, setPhone } = driver;
      await setPhone({ notificationPermission: 'denied' });
      await tapControl(t('common.tabs.more'));
      await captureScreen('more');
      await captureFromMenu(driver, {
        'more-apartments': t('accounts.more.apartments'),
        'more-notifications': t('accounts.more.notifications'),
        'more-contacts': t('accounts.more.contacts'),
        'more-feedback': t('accounts.more.feedback'),
        'more-privacy': t('privacy.title'),
      });
      await tapControl(t('accounts.more.language'));
      await captureScreen('more-language');
    },
  },
  {
    name: 'profile',
    user: 'neighbour',
    async runSteps(driver) {
      const { t, tapControl, typeText, waitForText, captureScreen } = driver;
      await tapControl(t('common.tabs.more'));
      await tapControl('Константин');
      await captureScreen('profile');
      await captureFromMenu(driver, {
        'profile-name': t('accounts.name'),
        'profile-password': t('accounts.profile.changePassword'),
        'profile-delete': t('accounts.deletion.title'),
      });
      await tapControl(t('accounts.profile.email'));
      await typeText(t('accounts.profile.changeContact.email'), 'konstantin@kalitka.example');
      await typeText(t('accounts.currentPassword'), TEST_PASSWORD);
      await captureScreen('profile-contact');
      await tapControl(t('accounts.getCode'));
      await waitForText(t('accounts.code.title'));
      await captureScreen('profile-contact-code');
    },
  },
  {
    name: 'more-staff',
    user: 'staff',
    async runSteps({ t, tapControl, captureScreen }) {
      await tapControl(t('common.tabs.more'));
      await captureScreen('more-staff');
      await tapControl(t('common.signOut'));
      await captureScreen('more-sign-out');
    },
  },
];
