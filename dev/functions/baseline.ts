import { onCall } from 'firebase-functions/v2/https';

import type { ServerDependencies } from '@/functions/src/core/dependencies';

export interface BaselineInput {
  /** Collections in which the transaction also runs an equality query that matches no document. */
  queriedCollectionNames: string[];
}

/** The benchmark's baseline: a callable that runs one read-write transaction and nothing else. */
export function createBaselineFunction({ firestore }: ServerDependencies): unknown {
  return onCall<BaselineInput>(({ data }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = firestore.doc('devBaseline/counter');
      const [snapshot] = await Promise.all([
        transaction.get(reference),
        ...data.queriedCollectionNames.map((name) =>
          transaction.get(firestore.collection(name).where('id', '==', '')),
        ),
      ]);
      transaction.set(reference, { count: (snapshot.get('count') ?? 0) + 1 });
    }),
  );
}
