import type { Topic } from '@/functions/src/core/operation';

import { getImportTemplate } from './getImportTemplate';
import { previewImport } from './previewImport';
import { runImport } from './runImport';

export const importsTopic: Topic = { operations: [previewImport, runImport, getImportTemplate] };
