import type { Driver, Scenario } from '@/dev/screenshots/types';
import { CATALOG_ITEMS } from '@/domain/partner';
import { getReference } from '@/functions/src/core/records';

async function openFilledCart({ t, tapControl }: Driver): Promise<void> {
  await tapControl(t('common.tabs.services'));
  await tapControl('Пекарня на углу');
  await tapControl(t('shop.cart.add'));
  await tapControl(`${t('shop.cart.title')} ·`);
}

export const scenarios: Scenario[] = [
  {
    name: 'shop',
    user: 'resident',
    async runSteps({ t, dependencies, tapControl, captureScreen, captureStates, waitForText }) {
      await captureStates('shop-services', () => tapControl(t('common.tabs.services')));
      await captureStates('shop-paid-services', async () => {
        await tapControl(t('common.tabs.services'));
        await tapControl(t('shop.paidServices'));
      });
      await tapControl(t('common.tabs.services'));
      await tapControl(t('shop.cart.title'));
      await captureScreen('shop-cart-empty');
      await tapControl(t('common.back'));
      await tapControl('Родник');
      await tapControl(t('shop.cart.add'));
      await captureScreen('shop-catalog');
      await tapControl('Артезианская');
      await captureScreen('shop-item');
      await tapControl(t('common.back'));
      await tapControl(t('shop.cart.add'));
      await tapControl(`${t('shop.cart.title')} ·`);

      const pump = getReference(dependencies, CATALOG_ITEMS, 'pump');
      try {
        await pump.update({ active: false });
        await waitForText(t('shop.cart.changedTitle'));
        await captureScreen('shop-cart-changed');
      } finally {
        await pump.update({ active: true });
      }
    },
  },
  {
    name: 'shop-cart',
    user: 'resident',
    async runSteps(driver) {
      const { t, tapControl, captureStates } = driver;
      await captureStates('shop-cart', () => openFilledCart(driver), { canBeEmpty: false });
      await captureStates(
        'shop-checkout',
        async () => {
          await openFilledCart(driver);
          await tapControl(t('shop.checkout.title'));
        },
        // The cart loads the current prices.
        { faultyTapCount: 2, canBeEmpty: false },
      );
    },
  },
  {
    name: 'shop-orders',
    user: 'resident',
    async runSteps({ t, tapControl, captureScreen }) {
      await tapControl(t('common.tabs.requests'));
      await tapControl(t('requests.registers.shop'));
      await captureScreen('shop-orders');
      await tapControl('Пекарня на углу');
      await captureScreen('shop-order-unpaid');
      await tapControl(t('common.back'));
      await tapControl(t('shop.paymentStatuses.refunded'));
      await captureScreen('shop-order-refunded');
    },
  },
  {
    name: 'shop-partner',
    user: 'partner',
    async runSteps({ t, tapControl, captureScreen, captureStates }) {
      async function openAcceptedOrder(): Promise<void> {
        await tapControl(new RegExp(`^${t('shop.orders.stages.inProgress')}`));
        await tapControl(t('shop.statuses.accepted'));
      }
      await captureStates('shop-partner-orders', () => Promise.resolve());
      await tapControl(t('shop.orders.stages.closed'));
      await captureScreen('shop-partner-closed');
      await captureStates('shop-partner-order', openAcceptedOrder, { canBeEmpty: false });
      await openAcceptedOrder();
      await tapControl(t('shop.refund.open'));
      await captureScreen('shop-partner-refund');
    },
  },
  {
    name: 'shop-partner-catalog',
    user: 'partner',
    async runSteps({ t, tapControl, captureScreen, captureStates }) {
      await captureStates('shop-partner-catalog', () => tapControl(t('common.tabs.catalog')));
      await tapControl(t('common.tabs.catalog'));
      await tapControl('Кулер');
      await captureScreen('shop-item-form');
    },
  },
  {
    name: 'shop-staff',
    user: 'staff',
    async runSteps({ t, tapControl, captureScreen, captureStates }) {
      async function openSection(label: string): Promise<void> {
        await tapControl(t('common.tabs.manage'));
        await tapControl(label);
      }
      await captureStates('shop-staff-services', () => openSection(t('home.manage.paidServices')));
      await captureStates('shop-staff-partners', () => openSection(t('home.manage.partners')));
      await openSection(t('home.manage.partners'));
      await tapControl(t('shop.partners.createTitle'));
      await captureScreen('shop-partner-form');
    },
  },
];
