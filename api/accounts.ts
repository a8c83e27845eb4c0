import { signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';

import { AppError } from '@/domain/errors';
import { FEEDBACK, type Feedback } from '@/domain/feedback';
import {
  changeNameContract,
  changePasswordContract,
  type CodeAction,
  confirmContactContract,
  deleteAccountContract,
  finishSignInContract,
  type RequestCodeInput,
  type SessionGrant,
} from '@/domain/operations/accounts';
import { SECOND_MS } from '@/domain/time';
import type { Backend } from '@/lib/backend';
import { useDependencies } from '@/lib/dependencies';
import { convertFirebaseError } from '@/lib/firebaseErrors';
import { useSession } from '@/lib/session';

import {
  assertOnline,
  callOperation,
  type Mutation,
  useIdempotentMutation,
  useOperation,
} from './core/operations';

const FEEDBACK_TIMEOUT_MS = 15 * SECOND_MS;

async function startSession(backend: Backend, { customToken }: SessionGrant): Promise<null> {
  await signInWithCustomToken(backend.auth, customToken).catch((error) =>
    Promise.reject(convertFirebaseError(error)),
  );
  return null;
}

export function useRequestCode(): Mutation<RequestCodeInput> {
  const { backend } = useDependencies();
  return useIdempotentMutation((input: RequestCodeInput) => {
    assertOnline();
    return backend.callFunction<null>('requestCode', input);
  });
}

/** Signs in after a registration or sign-in code. After a reset, the user signs in with the new password. */
export function useVerifyCode(): Mutation<CodeAction & { contact: string; code: string }> {
  const { backend } = useDependencies();
  return useIdempotentMutation(
    async (input: CodeAction & { contact: string; code: string }, idempotencyKey) => {
      assertOnline();
      const grant = await backend.callFunction<SessionGrant>('verifyCode', {
        ...input,
        idempotencyKey,
      });
      return input.purpose === 'resetPassword' ? null : startSession(backend, grant);
    },
  );
}

interface Credentials {
  contact: string;
  password: string;
}

export async function signInWithEmail(
  backend: Backend,
  { contact, password }: Credentials,
  idempotencyKey: string,
): Promise<null> {
  assertOnline();
  await backend.callFunction('startSignIn', { contact });
  await signInWithEmailAndPassword(backend.auth, contact, password).catch((error) =>
    Promise.reject(convertFirebaseError(error)),
  );
  return callOperation(backend, finishSignInContract, {}, idempotencyKey);
}

export function useSignInWithEmail(): Mutation<Credentials> {
  const { backend } = useDependencies();
  return useIdempotentMutation((credentials: Credentials, idempotencyKey) =>
    signInWithEmail(backend, credentials, idempotencyKey),
  );
}

export function useChangeName(): Mutation<{ name: string }> {
  return useOperation(changeNameContract);
}

export function useChangePassword(): Mutation<{ currentPassword: string; password: string }> {
  const { backend } = useDependencies();
  return useIdempotentMutation(
    async (input: { currentPassword: string; password: string }, idempotencyKey) =>
      startSession(
        backend,
        await callOperation(backend, changePasswordContract, input, idempotencyKey),
      ),
  );
}

export function useConfirmContact(): Mutation<{ contact: string; code: string }> {
  const { backend } = useDependencies();
  return useIdempotentMutation(async (input: { contact: string; code: string }, idempotencyKey) =>
    startSession(
      backend,
      await callOperation(backend, confirmContactContract, input, idempotencyKey),
    ),
  );
}

export function useDeleteAccount(): Mutation<{ password: string }> {
  return useOperation(deleteAccountContract);
}

/** A direct write never settles without a connection, so it has a timeout. */
export function sendFeedback(backend: Backend, feedback: Feedback): Promise<null> {
  assertOnline();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('offline', `The write took over ${FEEDBACK_TIMEOUT_MS} ms.`)),
      FEEDBACK_TIMEOUT_MS,
    );
    backend
      .mergeRecord(FEEDBACK, feedback.id, feedback)
      .then(() => resolve(null), reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The document's id is the idempotency key, so a message that is sent again is stored once. */
export function useSendFeedback(): Mutation<string> {
  const { backend, clock, device } = useDependencies();
  const userId = useSession().user.id;
  return useIdempotentMutation((text: string, id) =>
    sendFeedback(backend, {
      id,
      userId,
      text,
      appVersion: device.appVersion.slice(0, 40),
      device: device.model.slice(0, 120),
      at: clock.getTime(),
    }),
  );
}
