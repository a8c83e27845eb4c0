import type { Scenario } from '@/dev/screenshots/types';
import { readPicture } from '@/dev/seed/pictures';

export const scenarios: Scenario[] = [
  {
    name: 'requests',
    user: 'resident',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('requests', () => tapControl(new RegExp(`^${t('common.tabs.requests')}$`))),
  },
  {
    name: 'requests-detail',
    user: 'resident',
    async runSteps({ t, tapControl, captureScreen, page }) {
      await tapControl(new RegExp(`^${t('common.tabs.requests')}$`));
      await tapControl('капает труба');
      await tapControl(t('common.photos.open', { position: 1 }));
      await captureScreen('requests-photo');
      await tapControl(t('common.close'));
      await page.getByText('Перекрыла, спасибо').scrollIntoViewIfNeeded();
      await captureScreen('requests-detail-comments');
      await tapControl(t('common.back'));
      await tapControl('не горит свет');
      await captureScreen('requests-detail-new');
      await tapControl(t('common.back'));
      await tapControl('Повесить карниз');
      await captureScreen('requests-detail-rejected');
      await tapControl(t('common.back'));
      await tapControl(t('requests.rating.rate', { rating: 4 }));
      await captureScreen('requests-rating');
    },
  },
  {
    name: 'requests-form',
    user: 'resident',
    async runSteps({ t, tapControl, typeText, setPhone, setNetwork, captureScreen, page }) {
      await tapControl(new RegExp(`^${t('home.newRequest')}$`));
      await tapControl(t('requests.form.submit'));
      await captureScreen('requests-form-errors');
      await tapControl(t('requests.categories.plumbing'));
      await typeText(t('requests.form.description'), 'В подвале прорвало трубу.');
      await setPhone({ nextPhotos: [readPicture('leak')] });
      await tapControl(t('common.photos.add'));
      await tapControl(t('common.photos.takePhoto'));
      await captureScreen('requests-form');
      await tapControl(t('requests.emergency'));
      await page.getByText(t('requests.form.callEmergency')).scrollIntoViewIfNeeded();
      await captureScreen('requests-form-emergency');
      await setNetwork('offline');
      await tapControl(t('requests.form.submit'));
      await captureScreen('requests-draft');
    },
  },
  {
    name: 'requests-refused-draft',
    user: 'resident',
    async runSteps({ t, tapControl, typeText, setPhone, captureScreen }) {
      await tapControl(new RegExp(`^${t('home.newRequest')}$`));
      await tapControl(t('requests.categories.yard'));
      await typeText(t('requests.form.description'), 'Упало дерево у детской площадки.');
      // The leading space makes the server refuse the photo.
      const { content, thumbnail } = readPicture('yard');
      await setPhone({ nextPhotos: [{ content: ` ${content}`, thumbnail }] });
      await tapControl(t('common.photos.add'));
      await tapControl(t('common.photos.chooseFromGallery'));
      await tapControl(t('requests.form.submit'));
      await captureScreen('requests-draft-refused');
      await tapControl(t('common.edit'));
      await captureScreen('requests-draft-edit');
    },
  },
  {
    name: 'requests-queue',
    user: 'staff',
    runSteps: ({ captureStates }) => captureStates('requests-queue', () => Promise.resolve()),
  },
  {
    name: 'requests-staff',
    user: 'staff',
    async runSteps({ t, tapControl, typeText, captureScreen }) {
      await tapControl(t('common.search'));
      await captureScreen('requests-search-prompt');
      await typeText(t('requests.queue.searchLabel'), '17');
      await tapControl(t('common.reject'));
      await captureScreen('requests-reject');
    },
  },
  {
    name: 'requests-staff-detail-states',
    user: 'staff',
    runSteps: (driver) =>
      driver.captureStates('requests-staff-detail', () => driver.tapControl('С потолка в ванной'), {
        canBeEmpty: false,
        async scrollToState() {
          await driver.page.getByText(driver.t('common.call')).hover();
          await driver.page.mouse.wheel(0, 2000);
        },
      }),
  },
  {
    name: 'requests-caller',
    user: 'staff',
    async runSteps({ t, tapControl, typeText, captureScreen }) {
      await tapControl(t('requests.caller.title'));
      await typeText(t('apartments.search.label'), '0020017');
      await tapControl('0020017');
      await tapControl('Анна Смирнова');
      await captureScreen('requests-caller');
    },
  },
  {
    name: 'requests-detail-states',
    user: 'resident',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('requests-detail', async () => {
        await tapControl(new RegExp(`^${t('common.tabs.requests')}$`));
        await tapControl('капает труба');
      }),
  },
  {
    name: 'requests-search-states',
    user: 'staff',
    runSteps: ({ t, tapControl, typeText, captureStates }) =>
      captureStates('requests-search', async () => {
        await tapControl(t('common.search'));
        await typeText(t('requests.queue.searchLabel'), '17');
      }),
  },
  {
    name: 'requests-orders-states',
    user: 'resident',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('requests-orders', async () => {
        await tapControl(new RegExp(`^${t('common.tabs.requests')}$`));
        await tapControl(t('requests.registers.shop'));
      }),
  },
];
