import { getPorts, PROJECT_ID } from '@/dev/ports';

const MAXIMUM_ATTEMPT_COUNT = 200;

/** The emulator fails this request once for each listener whose client has gone, and drops that listener. */
export async function clearFirestore(projectId = PROJECT_ID): Promise<void> {
  const url = `http://127.0.0.1:${getPorts().firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  for (let attemptCount = 0; attemptCount < MAXIMUM_ATTEMPT_COUNT; attemptCount += 1) {
    if ((await fetch(url, { method: 'DELETE' })).ok) return;
  }
  throw new Error(
    `The emulator did not clear project ${projectId} in ${MAXIMUM_ATTEMPT_COUNT} attempts.`,
  );
}
