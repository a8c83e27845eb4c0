import { ACTIVITY_ENTRIES, type ActivityEntry } from '@/domain/activity';
import type { User } from '@/domain/user';

import type { ServerDependencies } from './dependencies';
import { getReference, type Writer } from './records';

type ActivityDetails = Pick<ActivityEntry, 'complexId' | 'subject' | 'template' | 'params'> & {
  subjectUserId?: string;
};

/** Adds an entry to the complex's activity log, in the same commit as the change. */
export function recordActivity(
  writer: Writer,
  dependencies: ServerDependencies,
  actor: User,
  details: ActivityDetails,
): void {
  const reference = getReference(dependencies, ACTIVITY_ENTRIES);
  writer.create(reference, {
    subjectUserId: null,
    ...details,
    id: reference.id,
    actorId: actor.id,
    actorName: actor.name,
    at: dependencies.clock.getTime(),
  });
}
