import { defineSecret, defineString } from 'firebase-functions/params';
import Joi from 'joi';

const httpsUrlSchema = Joi.string().uri({ scheme: 'https' });
const secretSchema = Joi.string().min(16);

/** Kept in Secret Manager. */
const SECRET_SCHEMAS = {
  HASH_SECRET: Joi.string().min(32),
  PAYMENT_GATEWAY_SECRET: secretSchema,
  PUSH_GATEWAY_SECRET: secretSchema,
  SMS_GATEWAY_SECRET: secretSchema,
  SMTP_URL: Joi.string()
    .pattern(/^smtps:\/\/|^smtp:\/\/.*[?&]requireTLS=true(&|$)/)
    .messages({
      'string.pattern.base': '{#label} must start with smtps:// or contain requireTLS=true',
    }),
};

/** Kept in functions/.env. */
const PARAMETER_SCHEMAS = {
  PAYMENT_GATEWAY_URL: httpsUrlSchema,
  PUSH_GATEWAY_URL: httpsUrlSchema,
  SMS_GATEWAY_URL: httpsUrlSchema,
  MAIL_FROM: Joi.string(),
  FEEDBACK_EMAIL: Joi.string().email({ tlds: false }),
};

type ServerSettings = Record<keyof typeof SECRET_SCHEMAS | keyof typeof PARAMETER_SCHEMAS, string>;

// Declaring the settings makes `firebase deploy` ask for each one that is missing.
export const secrets = Object.keys(SECRET_SCHEMAS).map((name) => defineSecret(name));
export const region = defineString('FUNCTIONS_REGION');
Object.keys(PARAMETER_SCHEMAS).forEach((name) => defineString(name));

/** Throws an error that names every missing or invalid setting, and none of their values. */
export function readSettings(environment: Record<string, string | undefined>): ServerSettings {
  const { value, error } = Joi.object<ServerSettings>({
    ...SECRET_SCHEMAS,
    ...PARAMETER_SCHEMAS,
  }).validate({ ...environment }, { presence: 'required', stripUnknown: true, abortEarly: false });
  if (error) throw new Error(`Invalid settings: ${error.message}.`);
  return value;
}
