import { parseArgs } from 'node:util';

import { INVITATION_LIFETIME_DAYS } from '@/domain/invitation';
import { systemClock } from '@/domain/time';
import { createComplex } from '@/functions/src/complex/createComplex';

import { reportFailure, runOnProject } from './runOnProject';

const USAGE =
  'Usage: npm run create-complex -- --project <id> --name <name> --timezone <IANA name> --contact <e-mail or phone>';

async function runCommand(): Promise<void> {
  const textOption = { type: 'string' } as const;
  const { project: projectId, ...input } = parseArgs({
    options: { project: textOption, name: textOption, timezone: textOption, contact: textOption },
  }).values;
  if (!projectId) throw new Error(USAGE);

  await runOnProject(projectId, async (firestore) => {
    const { complex, invitation } = await createComplex({ firestore, clock: systemClock }, input);
    console.log(`Created "${complex.name}" (${complex.timezone}) with id ${complex.id}.`);
    console.log(
      `Ask ${invitation.contact} to register or sign in with that contact and accept the invitation within ${INVITATION_LIFETIME_DAYS} days.`,
    );
  });
}

runCommand().catch(reportFailure);
