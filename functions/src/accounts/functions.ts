import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';

import { getClientAddress, getIdentity, translateErrors } from '@/functions/src/core/callable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';

import { emailFeedback } from './emailFeedback';
import { requestCode } from './requestCode';
import { startSignIn } from './startSignIn';
import { verifyCode } from './verifyCode';

/** The callables that work before sign-in, and the feedback trigger. */
export function createAccountFunctions(
  getDependencies: () => ServerDependencies,
): Record<string, unknown> {
  return {
    requestCode: onCall(
      translateErrors((request) =>
        requestCode(
          getDependencies(),
          { identity: getIdentity(request), address: getClientAddress(request) },
          request.data,
        ),
      ),
    ),
    verifyCode: onCall(translateErrors((request) => verifyCode(getDependencies(), request.data))),
    startSignIn: onCall(translateErrors((request) => startSignIn(getDependencies(), request.data))),
    emailFeedback: onDocumentCreated({ document: 'feedback/{id}', retry: true }, ({ params }) =>
      emailFeedback(getDependencies(), params.id),
    ),
  };
}
