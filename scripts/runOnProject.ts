import { deleteApp, initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

/** The Admin SDK uses Application Default Credentials, or the emulator in FIRESTORE_EMULATOR_HOST. */
export async function runOnProject(
  projectId: string,
  runCommand: (firestore: Firestore) => Promise<void>,
): Promise<void> {
  const app = initializeApp({ projectId });
  try {
    await runCommand(getFirestore(app));
  } finally {
    await deleteApp(app);
  }
}

export function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
