import type { en } from '@/locales/en';

import type { Address } from './apartment';
import { defineCollection } from './collection';
import type { Instant } from './time';

type Translations = typeof en;

/** The path of a sentence in a feature's `activity` translations. */
export type ActivityTemplate = {
  [Feature in keyof Translations]: Translations[Feature] extends { activity: infer Templates }
    ? `${Feature}.activity.${keyof Templates & string}`
    : never;
}[keyof Translations];

/** Who changed a role, a membership, a bill or a reading. */
export interface ActivityEntry {
  id: string;
  complexId: string;
  actorId: string;
  actorName: string;
  subject: 'role' | 'membership' | 'bill' | 'reading';
  /** The user whose name is in `params.name`, so that account deletion can erase it. */
  subjectUserId: string | null;
  template: ActivityTemplate;
  params: Record<string, string | number | Address>;
  at: Instant;
}

export const ACTIVITY_ENTRIES = defineCollection<ActivityEntry>('activityEntries');
