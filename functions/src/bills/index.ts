import type { Topic } from '@/functions/src/core/operation';

import { saveBill } from './saveBill';
import { withdrawBill } from './withdrawBill';
import { withdrawImport } from './withdrawImport';

export const billsTopic: Topic = { operations: [saveBill, withdrawBill, withdrawImport] };
