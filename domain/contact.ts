import Joi from 'joi';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { createParsedSchema } from './schemas';

const emailSyntax = Joi.string().email({ tlds: false });

/** A lower-case e-mail address, an E.164 number (default country RU), or null. */
export function normalizeContact(text: string): string | null {
  // Address books wrap copied numbers in invisible direction marks (Unicode category Cf).
  const visibleText = text.replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, '').trim();
  if (isEmail(visibleText)) {
    const email = visibleText.toLowerCase();
    return emailSyntax.validate(email).error ? null : email;
  }
  const phone = parsePhoneNumberFromString(visibleText.replace(/\s/g, ' '), {
    defaultCountry: 'RU',
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

export function isEmail(contact: string): boolean {
  return contact.includes('@');
}

/** Groups the digits of a phone number with no-break spaces; any other text is returned unchanged. */
export function formatContact(contact: string): string {
  return (
    parsePhoneNumberFromString(contact, { extract: false })
      ?.formatInternational()
      .replaceAll(' ', '\u00A0') ?? contact
  );
}

export const contactSchema = createParsedSchema(normalizeContact, 'invalidContact');
export const emailSchema = createParsedSchema(
  (text) => (isEmail(text) ? normalizeContact(text) : null),
  'invalidEmail',
);
export const phoneSchema = createParsedSchema(
  (text) => (isEmail(text) ? null : normalizeContact(text)),
  'invalidPhone',
);
