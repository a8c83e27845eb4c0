import { startSignInSchema } from '@/domain/operations/accounts';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { validateInput } from '@/functions/src/core/validateInput';

import { countAttempt } from './loginLock';

/** Counts an e-mail sign-in, which the app then makes with Firebase directly. `finishSignIn` clears the count. */
export async function startSignIn(
  dependencies: ServerDependencies,
  rawInput: unknown,
): Promise<null> {
  await countAttempt(dependencies, validateInput(startSignInSchema, rawInput).contact);
  return null;
}
