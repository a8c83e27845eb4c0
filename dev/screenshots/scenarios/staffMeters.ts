import type { Driver, Scenario } from '@/dev/screenshots/types';

function openReadingQueue({ t, tapControl }: Driver): Promise<void> {
  return tapControl(new RegExp(`^${t('meters.staff.queueTab')}`));
}

// A flagged reading has no copy of its meter, so these screens load it first.
export const scenarios: Scenario[] = [
  {
    name: 'meters-staff-flagged',
    user: 'staff',
    runSteps: (driver) =>
      driver.captureStates('meters-staff-flagged', async () => {
        await openReadingQueue(driver);
        await driver.tapControl(driver.t('meters.staff.earlierConsumption'));
      }),
  },
  {
    name: 'meters-staff-reading',
    user: 'staff',
    runSteps: (driver) =>
      driver.captureStates(
        'meters-staff-reading',
        async () => {
          await openReadingQueue(driver);
          await driver.tapControl(driver.t('meters.staff.adjust'));
        },
        { canBeEmpty: false },
      ),
  },
];
