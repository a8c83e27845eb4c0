import type { Topic } from '@/functions/src/core/operation';

import { acceptReading } from './acceptReading';
import { addMeter } from './addMeter';
import { adjustReading } from './adjustReading';
import { recordReading } from './recordReading';
import { remindOfReadings } from './remindOfReadings';
import { replaceMeter } from './replaceMeter';
import { submitReadings } from './submitReadings';

export const metersTopic: Topic = {
  operations: [submitReadings, addMeter, recordReading, acceptReading, adjustReading, replaceMeter],
  hourlyJobs: [remindOfReadings],
};
