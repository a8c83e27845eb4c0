import { createLongTextComplex, LONG_TEXT_EMAIL } from '@/dev/screenshots/longTextComplex';
import { createPayButtonPattern } from '@/dev/screenshots/paymentSteps';
import type { Driver, Scenario } from '@/dev/screenshots/types';
import { TEST_PASSWORD } from '@/dev/seed/people';

async function capturePartnerMode({
  t,
  tapControl,
  waitForText,
  captureScreen,
}: Driver): Promise<void> {
  await waitForText('Капитальный ремонт');
  await captureScreen('long-partner-orders');
  await tapControl(t('common.tabs.catalog'));
  await captureScreen('long-partner-catalog');
  await tapControl(t('common.tabs.more'));
  await captureScreen('long-more');
}

async function capturePayments({ t, tapControl, captureScreen }: Driver): Promise<void> {
  await tapControl(t('common.tabs.payments'));
  await captureScreen('long-payments');
  await tapControl(t('payments.statuses.unpaid'));
  await captureScreen('long-bill');
  await tapControl(createPayButtonPattern(t));
  await captureScreen('long-payment-sheet');
}

async function captureReceipts({ t, tapControl, captureScreen }: Driver): Promise<void> {
  await tapControl(t('payments.history.title'));
  await captureScreen('long-payment-history');
  await tapControl('Колокольниковых');
  await captureScreen('long-receipt');
  await tapControl(t('common.back'));
  await tapControl(t('common.back'));
}

async function captureShop({ t, tapControl, captureScreen }: Driver): Promise<void> {
  await tapControl(t('common.tabs.services'));
  await captureScreen('long-services');
  await tapControl('Колокольниковых');
  await tapControl(t('shop.cart.add'));
  await tapControl(t('shop.cart.increase', { title: '' }));
  await captureScreen('long-catalog');
  await tapControl('Капитальный ремонт');
  await captureScreen('long-item');
  await tapControl(`${t('shop.cart.title')} ·`);
  await captureScreen('long-cart');
  await tapControl(t('shop.checkout.title'));
  await captureScreen('long-checkout');
  for (let depth = 4; depth > 0; depth -= 1) await tapControl(t('common.back'));
}

async function captureVote({
  t,
  page,
  tapControl,
  waitForText,
  captureScreen,
}: Driver): Promise<void> {
  await tapControl(t('home.votes'));
  await tapControl('распорядиться');
  await captureScreen('long-vote');
  await tapControl('видеонаблюдения');
  await captureScreen('long-vote-options');
  await tapControl(t('votes.submit'));
  await captureScreen('long-vote-confirmation');
  await tapControl(t('votes.confirm'));
  await waitForText(t('votes.youVoted'));
  await page.getByText('Перенести').scrollIntoViewIfNeeded();
  await captureScreen('long-vote-results');
  await tapControl(t('common.back'));
  await tapControl(t('common.back'));
}

async function captureHome({ t, tapControl, captureScreen }: Driver): Promise<void> {
  await tapControl(t('common.tabs.news'));
  await captureScreen('long-home');
  await tapControl('промывка');
  await captureScreen('long-post');
  await tapControl(t('common.back'));
  await tapControl('Северные высоты');
  await captureScreen('long-home-switcher');
  await tapControl('кл. 117');
  await captureScreen('long-home-pending');
  await tapControl(t('accounts.more.contacts'));
  await captureScreen('long-contacts');
  await tapControl(t('common.back'));
  await tapControl(t('common.tabs.more'));
  await tapControl(t('accounts.more.apartments'));
  await captureScreen('long-apartments');
  await tapControl(t('memberships.switchTo'));
}

export const scenarios: Scenario[] = [
  {
    name: 'long-text',
    user: null,
    async runSteps(driver) {
      const { t, dependencies, tapControl, typeText } = driver;
      await createLongTextComplex(dependencies);
      await typeText(t('accounts.contact'), LONG_TEXT_EMAIL);
      await typeText(t('accounts.password'), TEST_PASSWORD);
      await tapControl(t('accounts.signIn'));
      await capturePartnerMode(driver);
      await tapControl(t('common.roles.resident'));
      await captureHome(driver);
      await captureVote(driver);
      await captureShop(driver);
      await tapControl(t('common.tabs.payments'));
      await captureReceipts(driver);
      await capturePayments(driver);
    },
  },
];
