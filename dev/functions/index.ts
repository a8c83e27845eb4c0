import { initializeApp } from 'firebase-admin/app';

import { createShiftedClock } from '@/dev/clock';
import { createFunctions } from '@/functions/src/createFunctions';

import { createBaselineFunction } from './baseline';
import { createDevServerDependencies } from './dependencies';
import { createPaymentPageFunctions } from './paymentPage';

const clock = createShiftedClock(Number(process.env.KALITKA_CLOCK_OFFSET_MS));
const dependencies = createDevServerDependencies(
  initializeApp(),
  clock,
  process.env.KALITKA_PUBLIC_HOST,
);

module.exports = {
  ...createFunctions(() => dependencies),
  ...createPaymentPageFunctions(() => dependencies),
  runBareTransaction: createBaselineFunction(dependencies),
};
