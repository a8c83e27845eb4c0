import { createTransport } from 'nodemailer';

import { AppError } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';

interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      try {
        await transport.sendMail({ ...email, from });
      } catch (error) {
        throw new AppError(
          'unavailable',
          `SMTP delivery failed with code ${(error as { code?: string }).code}.`,
        );
      }
    },
  };
}
