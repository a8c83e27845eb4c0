import Joi from 'joi';

import { contactSchema } from '@/domain/contact';
import { type Language, LANGUAGES } from '@/domain/language';
import { createParsedSchema, createTextSchema, idSchema } from '@/domain/schemas';

import { defineMutation } from './contract';

export const CODE_LENGTH = 6;
export const MINIMUM_PASSWORD_LENGTH = 8;

export const nameSchema = createTextSchema(100);
export const passwordSchema = Joi.string().max(128);
export const newPasswordSchema = passwordSchema.min(MINIMUM_PASSWORD_LENGTH);

/** The code in text as people paste it: `123 456`, or the whole message. */
export function parseCode(text: string): string | null {
  return /(?:^|\D)(\d{3})[\s-]?(\d{3})(?:\D|$)/.exec(text)?.slice(1).join('') ?? null;
}

export const codeSchema = createParsedSchema(parseCode, 'incompleteCode');

/** `changeContact` is requested by a signed-in user and confirmed by the `confirmContact` operation. */
export type CodePurpose = 'register' | 'signIn' | 'resetPassword' | 'changeContact';

export interface RequestCodeInput {
  purpose: CodePurpose;
  contact: string;
  language: Language;
  /** The current password, for `signIn` and `changeContact`. */
  password?: string;
}

export const requestCodeSchema = Joi.object<RequestCodeInput>({
  purpose: Joi.valid('register', 'signIn', 'resetPassword', 'changeContact'),
  contact: contactSchema,
  language: Joi.valid(...LANGUAGES),
  password: passwordSchema.when('purpose', {
    is: Joi.valid('signIn', 'changeContact'),
    otherwise: Joi.optional(),
  }),
});

export type CodeAction =
  | { purpose: 'register'; name: string; password: string; language: Language }
  | { purpose: 'signIn' }
  | { purpose: 'resetPassword'; password: string };

export type VerifyCodeInput = CodeAction & {
  contact: string;
  code: string;
  idempotencyKey: string;
};

const onlyForRegistration = { is: 'register', otherwise: Joi.optional() };

export const verifyCodeSchema = Joi.object<VerifyCodeInput>({
  purpose: Joi.valid('register', 'signIn', 'resetPassword'),
  contact: contactSchema,
  code: codeSchema,
  idempotencyKey: idSchema,
  name: nameSchema.when('purpose', onlyForRegistration),
  language: Joi.valid(...LANGUAGES).when('purpose', onlyForRegistration),
  password: newPasswordSchema.when('purpose', { is: 'signIn', then: Joi.optional() }),
});

export const startSignInSchema = Joi.object<{ contact: string }>({ contact: contactSchema });

/** For `signInWithCustomToken`. Firebase ends a session whose password or e-mail address changes. */
export interface SessionGrant {
  customToken: string;
}

export const finishSignInContract = defineMutation<object>('finishSignIn', Joi.object({}));

export const changeNameContract = defineMutation<{ name: string }>(
  'changeName',
  Joi.object({ name: nameSchema }),
);

export const changePasswordContract = defineMutation<
  { currentPassword: string; password: string },
  SessionGrant
>('changePassword', Joi.object({ currentPassword: passwordSchema, password: newPasswordSchema }));

export const confirmContactContract = defineMutation<
  { contact: string; code: string },
  SessionGrant
>('confirmContact', Joi.object({ contact: contactSchema, code: codeSchema }));

export const deleteAccountContract = defineMutation<{ password: string }>(
  'deleteAccount',
  Joi.object({ password: passwordSchema }),
  { isBulk: true },
);
