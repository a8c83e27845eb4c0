import { onCall } from 'firebase-functions/v2/https';

import type { ServerDependencies } from '@/functions/src/core/dependencies';

/** The benchmark's baseline: a callable that runs one read-write transaction and nothing else. */
export function createBaselineFunction({ firestore }: ServerDependencies): unknown {
  return onCall(() =>
    firestore.runTransaction(async (transaction) => {
      const reference = firestore.doc('devBaseline/counter');
      const snapshot = await transaction.get(reference);
      transaction.set(reference, { count: (snapshot.get('count') ?? 0) + 1 });
    }),
  );
}
