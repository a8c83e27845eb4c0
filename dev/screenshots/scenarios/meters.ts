import type { Driver, Scenario } from '@/dev/screenshots/types';
import { readPicture } from '@/dev/seed/pictures';
import { DAY_MS } from '@/domain/time';

function getFieldLabel(
  { t }: Driver,
  key: 'reading' | 'addPhoto',
  kind: 'cold_water' | 'hot_water',
): string {
  const serial = kind === 'cold_water' ? '200171' : '200172';
  return t(`meters.form.${key}`, {
    meter: `${t(`meters.kinds.${kind}`)} ${t('meters.serial', { serial })}`,
  });
}

async function openStaffMeters({ t, tapControl }: Driver): Promise<void> {
  await tapControl(t('common.tabs.manage'));
  await tapControl(t('home.manage.meters'));
}

export const scenarios: Scenario[] = [
  {
    name: 'meters',
    user: 'resident',
    // Home loads the meters for its badge.
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('meters', () => tapControl(t('home.meters')), { isFaultFromStart: true }),
  },
  {
    name: 'meters-closed',
    user: 'resident',
    async runSteps({ t, page, tapControl, captureScreen }) {
      await page.clock.setSystemTime(Date.now() + 16 * DAY_MS);
      await tapControl(t('home.meters'));
      await captureScreen('meters-closed');
    },
  },
  {
    name: 'meters-form',
    user: 'resident',
    async runSteps(driver) {
      const { t, tapControl, typeText, setPhone, setNetwork, captureScreen } = driver;
      await tapControl(t('home.meters'));

      await typeText(getFieldLabel(driver, 'reading', 'cold_water'), '122,31');
      await setPhone({ nextPhotos: [readPicture('meter')] });
      await tapControl(getFieldLabel(driver, 'addPhoto', 'cold_water'));
      await tapControl(t('common.photos.takePhoto'));
      await typeText(getFieldLabel(driver, 'reading', 'hot_water'), '58,9');
      await tapControl(t('meters.form.submit'));
      await captureScreen('meters-form');
      await typeText(getFieldLabel(driver, 'reading', 'hot_water'), '859');
      await setNetwork('offline');
      await tapControl(t('meters.form.submit'));
      await captureScreen('meters-unusual');
      await tapControl(t('meters.form.unusualConfirm'));
      await captureScreen('meters-draft');
    },
  },
  {
    name: 'meters-refused',
    user: 'resident',
    // The phone's clock is in the previous month's window, which the server has closed.
    async runSteps({ t, page, tapControl, waitForText, captureScreen }) {
      await page.clock.setSystemTime(Date.now() - 30 * DAY_MS);
      await tapControl(t('home.meters'));
      await captureScreen('meters-complete');
      await tapControl(t('meters.form.correct'));
      await tapControl(t('meters.form.submit'));
      await waitForText(t('drafts.refused'));
      await page.getByText(t('drafts.refused')).scrollIntoViewIfNeeded();
      await captureScreen('meters-draft-refused');
    },
  },
  {
    name: 'meters-adjust',
    user: 'staff',
    async runSteps({ t, tapControl, typeText, captureScreen }) {
      await tapControl(new RegExp(`^${t('meters.staff.queueTab')}`));

      await tapControl(t('meters.staff.adjust'));
      await typeText(t('meters.staff.value', { unit: t('meters.units.m3') }), '41,9');
      await captureScreen('meters-adjust');
    },
  },
  {
    name: 'meters-queue',
    user: 'staff',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('meters-queue', () => tapControl(new RegExp(`^${t('meters.staff.queueTab')}`))),
  },
  {
    name: 'meters-history',
    user: 'resident',
    runSteps: ({ t, tapControl, captureStates }) =>
      captureStates('meters-history', async () => {
        await tapControl(t('home.meters'));
        await tapControl(t('meters.form.openHistory', { meter: t('meters.kinds.cold_water') }));
      }),
  },
  {
    name: 'meters-staff',
    user: 'staff',
    runSteps: (driver) => driver.captureStates('meters-staff', () => openStaffMeters(driver)),
  },
  {
    name: 'meters-apartment',
    user: 'staff',
    async runSteps(driver) {
      const { t, tapControl, typeText, captureScreen } = driver;
      await openStaffMeters(driver);
      await tapControl(t('meters.staff.findApartment'));
      await typeText(t('apartments.search.label'), '0020017');
      await tapControl('0020017');
      await tapControl(t('meters.staff.add'));
      await captureScreen('meters-add');
      await tapControl(t('common.back'));
      await tapControl(t('meters.kinds.hot_water'));
      await captureScreen('meters-staff-meter');
      await tapControl(t('meters.staff.record'));
      await captureScreen('meters-record');
      await tapControl(t('common.back'));
      await tapControl(t('meters.staff.replace'));
      await captureScreen('meters-replace');
    },
  },
];
