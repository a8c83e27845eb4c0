import type { Page } from 'playwright-core';

import type { NetworkState } from '@/dev/app/networkFaults';
import type { FakePhone } from '@/dev/app/standIns';
import type { SeedUserName } from '@/dev/seed/context';
import type { TFunction } from 'i18next';

import type { ServerDependencies } from '@/functions/src/core/dependencies';

interface StateOptions {
  /** A fault covers this many of the last taps of `openScreen`; 1 by default. */
  faultyTapCount?: number;
  /** A fault begins at start-up, before any data is cached, as it does when `openScreen` has no tap. */
  isFaultFromStart?: boolean;
  canBeEmpty?: boolean;
  /** For a screen whose loading, error and empty states are below the fold. */
  scrollToState?(): Promise<void>;
}

/** Drives the browser preview as a user would. */
export interface Driver {
  page: Page;
  /** Translates into the language of this run, so that one scenario serves both. */
  t: TFunction;
  dependencies: ServerDependencies;
  /** Taps the visible control whose label or text contains `name`. */
  tapControl(name: string | RegExp): Promise<void>;
  typeText(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Sets what the stand-in pickers and permissions return. */
  setPhone(
    fields: Partial<
      Pick<
        FakePhone,
        'cameraPermission' | 'notificationPermission' | 'nextPhotos' | 'nextFile' | 'nextInstant'
      >
    >,
  ): Promise<void>;
  scanCode(text: string): Promise<void>;
  setNetwork(state: NetworkState): Promise<void>;
  /** Waits until nothing is loading, unless the network is stalled, and saves a screenshot. `scrollIntoPosition` runs once the layout is final. */
  captureScreen(name: string, scrollIntoPosition?: () => Promise<void>): Promise<void>;
  /** Restarts the app for each of the full, offline, loading, error and empty states, runs `openScreen` and saves a screenshot. */
  captureStates(
    name: string,
    openScreen: () => Promise<void>,
    options?: StateOptions,
  ): Promise<void>;
}

/** It starts on the user's first screen. Every variant runs on one seeded database, so it leaves the seeded records as they are. */
export interface Scenario {
  name: string;
  /** Null starts signed out. */
  user: SeedUserName | null;
  runSteps(driver: Driver): Promise<void>;
}
