import type { Browser, BrowserContext, Page } from 'playwright-core';

import { markLineBreaks } from '@/components/lineBreaks';
import type { PreviewSettings } from '@/dev/app/browser';
import type { NetworkState } from '@/dev/app/networkFaults';
import { readClockOffset } from '@/dev/services/environment';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { createTranslator } from '@/locales/createTranslator';

import { type Coverage, createCoverage } from './coverage';
import {
  findClippedTexts,
  findInaccessibleControls,
  getVisibleRouteNames,
  scaleTexts,
} from './pageChecks';
import type { Driver, Scenario } from './types';
import type { Variant } from './variants';

export interface ScreenshotRun {
  browser: Browser;
  previewUrl: string;
  dependencies: ServerDependencies;
  problems: Set<string>;
  coverage?: Coverage;
  screenshotCount: number;
}

const STEP_TIMEOUT_MS = 40_000;
const ANIMATION_MS = 600;
/** A failed query is retried once, a second later, before the screen shows its error. */
const RETRY_DELAY_MS = 1000;
const CONTROL_SELECTOR =
  'button, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]';
const FAULTY_STATES = { loading: 'stalled', error: 'failing', empty: 'empty' } as const;

/** A control's label gains a count, as in `Meters, 2` or `Passes 2`, when its badge loads. */
function createLabelPattern(label: string): RegExp {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
  return new RegExp(`^${escapedLabel}(,? \\d+\\+?)?$`);
}

/** Runs one scenario in a browser context of its own, like a freshly installed app. */
export async function runScenario(
  run: ScreenshotRun,
  scenario: Scenario,
  variant: Variant,
): Promise<void> {
  const label = `${variant.name}/${scenario.name}`;
  const { t } = createTranslator(variant.language);
  let context: BrowserContext | undefined;
  let page!: Page;
  let networkState: NetworkState = 'online';
  let tapCount = 0;
  let scheduledFault: { tapIndex: number; state: NetworkState } | null = null;

  async function startApp(initialState: NetworkState = 'online'): Promise<void> {
    await context?.close();
    context = await run.browser.newContext({
      viewport: variant.viewport,
      colorScheme: variant.colorScheme,
      deviceScaleFactor: 2,
    });
    context.setDefaultTimeout(STEP_TIMEOUT_MS);
    page = await context.newPage();
    page.on('pageerror', (error) => run.problems.add(`${label}: ${error.message}`));
    page.on('console', (message) => {
      // The browser logs each refusal by the server, which the app shows as a message.
      if (message.type() === 'error' && !/status of 4\d\d/.test(message.text()))
        run.problems.add(`${label}: ${message.text()}`);
    });
    const insets = variant.viewport.width > 320 ? { top: 47, bottom: 24 } : { top: 20, bottom: 0 };
    await (
      await context.newCDPSession(page)
    ).send('Emulation.setSafeAreaInsetsOverride', { insets });
    networkState = initialState;
    tapCount = 0;
    const settings: PreviewSettings = {
      language: variant.language,
      clockOffsetMs: readClockOffset(),
      portOffset: Number(process.env.KALITKA_PORT_OFFSET ?? 0),
      fontScale: variant.fontScale,
      userId: scenario.user,
      networkState,
    };
    // `__name` is a helper that the TypeScript runner adds to the functions sent to the page.
    await page.addInitScript(
      `window.previewSettings = ${JSON.stringify(settings)}; window.__name = (value) => value;`,
    );
    await page.goto(run.previewUrl);
    await page
      .locator(
        scenario.user
          ? '[data-testid^="screen-"]:not([data-testid="screen-SignIn"])'
          : '[data-testid^="screen-"]',
      )
      .first()
      .waitFor();
    run.coverage ??= createCoverage(await page.evaluate(() => window.preview.routeNames));
  }

  async function waitUntilLoaded(): Promise<void> {
    await page.waitForTimeout(ANIMATION_MS / 2 + (networkState === 'failing' ? RETRY_DELAY_MS : 0));
    if (networkState !== 'stalled')
      await page
        .locator(
          `[role=progressbar][aria-label="${t('common.loading')}"]:not([aria-hidden="true"] *):visible`,
        )
        .first()
        .waitFor({ state: 'hidden' });
    await page.waitForTimeout(ANIMATION_MS);
  }

  const driver: Driver = {
    get page() {
      return page;
    },
    t,
    dependencies: run.dependencies,
    async tapControl(name) {
      const controls = page.locator(`:is(${CONTROL_SELECTOR}):not([aria-hidden="true"] *):visible`);
      const exactMatches = controls.and(
        page.getByLabel(typeof name === 'string' ? createLabelPattern(name) : name),
      );
      const hasText = typeof name === 'string' ? markLineBreaks(name) : name;
      const matches = controls.filter({ hasText }).or(controls.and(page.getByLabel(name)));
      await matches.first().waitFor();
      tapCount += 1;
      if (scheduledFault?.tapIndex === tapCount) await driver.setNetwork(scheduledFault.state);
      // Of equal labels the last is on top, as in a sheet; of rows that contain the text, the first is in view.
      await ((await exactMatches.count()) > 0 ? exactMatches.last() : matches.first()).click();
    },
    typeText: (fieldLabel, text) =>
      page
        .locator(':is(input, textarea):visible')
        .and(page.getByLabel(fieldLabel, { exact: true }))
        .last()
        .fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    setPhone: (fields) =>
      page.evaluate((values) => void Object.assign(window.preview.phone, values), fields),
    scanCode: (text) => page.evaluate((code) => window.preview.phone.scanCode(code), text),
    async setNetwork(state) {
      networkState = state;
      await page.evaluate((value) => window.preview.setNetwork(value), state);
    },
    async captureScreen(name, scrollIntoPosition) {
      await waitUntilLoaded();
      if (variant.fontScale !== 1) {
        await page.evaluate(scaleTexts, variant.fontScale);
        await page.waitForTimeout(ANIMATION_MS);
      }
      await scrollIntoPosition?.();
      await page.screenshot({ path: `screenshots/${variant.name}/${name}.png` });
      run.screenshotCount += 1;
      for (const routeName of await page.evaluate(getVisibleRouteNames))
        run.coverage?.get(routeName)?.add(networkState);
      const problems = [
        ...(await page.evaluate(findInaccessibleControls)),
        ...(await page.evaluate(findClippedTexts)),
      ];
      for (const problem of problems) run.problems.add(`${variant.name}/${name}: ${problem}`);
    },
    async captureStates(name, openScreen, options = {}) {
      const { isFaultFromStart, faultyTapCount = 1, canBeEmpty = true, scrollToState } = options;
      if (tapCount > 0) await startApp();
      await openScreen();
      const faultTapIndex = isFaultFromStart ? 0 : tapCount - faultyTapCount + 1;
      await driver.captureScreen(name);
      await driver.setNetwork('offline');
      await driver.captureScreen(`${name}-offline`);
      for (const [suffix, state] of Object.entries(FAULTY_STATES)) {
        if (state === 'empty' && !canBeEmpty) continue;
        await startApp(faultTapIndex === 0 ? state : 'online');
        scheduledFault = { tapIndex: faultTapIndex, state };
        await openScreen();
        scheduledFault = null;
        await driver.captureScreen(`${name}-${suffix}`, scrollToState);
      }
      await startApp();
    },
  };

  try {
    await startApp();
    await scenario.runSteps(driver);
  } catch (error) {
    run.problems.add(`${label}: ${(error as Error).message}`);
    await page.screenshot({ path: `screenshots/failures/${variant.name}-${scenario.name}.png` });
  } finally {
    await context?.close();
  }
}
