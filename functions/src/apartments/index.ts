import type { Topic } from '@/functions/src/core/operation';

import { getApartmentGrid } from './getApartmentGrid';
import { getMonthSummary } from './getMonthSummary';
import { listBuildings } from './listBuildings';
import { saveApartment } from './saveApartment';

export const apartmentsTopic: Topic = {
  operations: [saveApartment, listBuildings, getMonthSummary, getApartmentGrid],
};
