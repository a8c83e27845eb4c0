import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from 'playwright-core';
import serveFiles from 'serve-handler';

import { findCoverageGaps } from '@/dev/screenshots/coverage';
import { runScenario, type ScreenshotRun } from '@/dev/screenshots/createDriver';
import type { Scenario } from '@/dev/screenshots/types';
import { ALL_VARIANT_NAMES, parseVariant } from '@/dev/screenshots/variants';
import { seedDatabase } from '@/dev/seed/seedDatabase';
import { clearFirestore } from '@/dev/services/clearFirestore';
import { provideEmulators } from '@/dev/services/emulators';
import { loadModules } from '@/dev/services/loadModules';
import { SetupError } from '@/dev/services/prerequisites';
import { addCleanup, runCommand } from '@/dev/services/runCommand';
import { runExpo } from '@/dev/services/runExpo';

const PREVIEW_DIRECTORY = 'build/preview';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    spawnSync('which', ['chromium', 'chromium-browser', 'google-chrome'], {
      encoding: 'utf8',
    }).stdout.split('\n')[0];
  if (!executablePath)
    throw new SetupError('Chromium is missing: put it on PATH or set CHROMIUM_PATH.');
  return executablePath;
}

async function servePreview(): Promise<string> {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: PREVIEW_DIRECTORY }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

// Usage: npm run screenshots -- [scenario file…] [--variant en-dark-320]… [--workers 2]
runCommand(async () => {
  const { values: options, positionals: fileNames } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true },
      workers: { type: 'string', default: '2' },
    },
  });
  const isCompleteRun = fileNames.length === 0;
  const variants = (
    options.variant ?? ALL_VARIANT_NAMES.slice(0, isCompleteRun ? undefined : 1)
  ).map(parseVariant);
  const scenarios = loadModules<{ scenarios: Scenario[] }>(
    join(__dirname, '../screenshots/scenarios'),
    fileNames,
  ).flatMap((module) => module.scenarios);

  const executablePath = findChromium();
  console.log('Exporting the browser preview…');
  runExpo('dev', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    `../${PREVIEW_DIRECTORY}`,
  ]);
  const dependencies = await provideEmulators();
  const browser = await chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
    ],
  });
  addCleanup(() => browser.close());
  const run: ScreenshotRun = {
    browser,
    previewUrl: await servePreview(),
    dependencies,
    problems: new Set(),
    screenshotCount: 0,
  };

  for (const variant of variants) {
    console.log(`Capturing ${variant.name}…`);
    await clearFirestore();
    await seedDatabase(dependencies);
    const remainingScenarios = scenarios.values();
    await Promise.all(
      Array.from({ length: Number(options.workers) }, async () => {
        for (const scenario of remainingScenarios) await runScenario(run, scenario, variant);
      }),
    );
    if (isCompleteRun && run.coverage)
      findCoverageGaps(run.coverage).forEach((gap) => run.problems.add(`${variant.name}: ${gap}`));
    run.coverage = undefined;
  }

  run.problems.forEach((problem) => console.error(problem));
  console.log(`${run.screenshotCount} screenshots in screenshots/, ${run.problems.size} problems.`);
  return run.problems.size === 0 ? 0 : 1;
});
