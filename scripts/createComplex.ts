import { parseArgs } from 'node:util';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { INVITATION_LIFETIME_DAYS } from '@/domain/invitation';
import { systemClock } from '@/domain/time';
import { createComplex } from '@/functions/src/complex/createComplex';

const USAGE =
  'Usage: npm run create-complex -- --project <id> --name <name> --timezone <IANA name> --contact <e-mail or phone>';

/** The Admin SDK uses Application Default Credentials, or the emulator in FIRESTORE_EMULATOR_HOST. */
async function runCommand(): Promise<void> {
  const textOption = { type: 'string' } as const;
  const { project: projectId, ...input } = parseArgs({
    options: { project: textOption, name: textOption, timezone: textOption, contact: textOption },
  }).values;
  if (!projectId) throw new Error(USAGE);

  const app = initializeApp({ projectId });
  try {
    const { complex, invitation } = await createComplex(
      { firestore: getFirestore(app), clock: systemClock },
      input,
    );
    console.log(`Created "${complex.name}" (${complex.timezone}) with id ${complex.id}.`);
    console.log(
      `Ask ${invitation.contact} to register or sign in with that contact and accept the invitation within ${INVITATION_LIFETIME_DAYS} days.`,
    );
  } finally {
    await deleteApp(app);
  }
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
