import type { Driver, Scenario } from '@/dev/screenshots/types';

const SAMPLING_MS = 2000;

/** Opens the photo sheet, and counts the on-screen positions that it has from frame to frame. */
async function countSheetPositions({ t, page, tapControl }: Driver): Promise<number> {
  const sampling = page.evaluate(
    async ({ label, durationMs }) => {
      const positions = new Set<number>();
      let endTime = Infinity;
      while (performance.now() < endTime) {
        await new Promise(requestAnimationFrame);
        const top = [...document.querySelectorAll('[role=button]')]
          .find((button) => button.textContent.includes(label))
          ?.getBoundingClientRect().top;
        if (top === undefined || top >= window.innerHeight) continue;
        positions.add(Math.round(top));
        endTime = Math.min(endTime, performance.now() + durationMs);
      }
      return positions.size;
    },
    { label: t('common.photos.takePhoto'), durationMs: SAMPLING_MS },
  );
  await tapControl(t('common.photos.add'));
  return sampling;
}

export const scenarios: Scenario[] = [
  {
    name: 'kit-reduced-motion',
    user: 'resident',
    async runSteps(driver) {
      const { t, page, tapControl, captureScreen } = driver;
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await page.reload();
      await tapControl(new RegExp(`^${t('home.newRequest')}$`));
      const positionCount = await countSheetPositions(driver);
      if (positionCount !== 1)
        throw new Error(
          `With reduced motion the sheet had ${positionCount} positions, expected 1.`,
        );
      await captureScreen('kit-sheet-reduced-motion');
    },
  },
  {
    name: 'kit-first-error',
    user: 'staff',
    async runSteps({ t, page, tapControl, typeText, captureScreen }) {
      await tapControl(t('common.tabs.manage'));
      await tapControl(t('home.manage.bills'));
      await tapControl(t('bills.single'));
      await captureScreen('kit-bill-form');
      await typeText(t('bills.form.amount', { position: 1 }), '350');
      await tapControl(t('bills.form.issue'));
      await captureScreen('kit-bill-form-first-error');
      const picker = page.getByText(t('apartments.search.pick'));
      await picker.evaluate((element) => {
        const { x, y } = element.getBoundingClientRect();
        if (document.elementFromPoint(x + 1, y + 1) !== element)
          throw new Error('The first invalid field is out of view.');
      });
    },
  },
];
