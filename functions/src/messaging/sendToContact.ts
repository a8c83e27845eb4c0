import { isEmail } from '@/domain/contact';
import type { ServerDependencies } from '@/functions/src/core/dependencies';

interface ContactMessage {
  title: string;
  body: string;
  /** An e-mail shows it large, below the body. */
  code?: string;
}

/** Handlebars escapes each value, so a user's text stays text. */
const EMAIL_TEMPLATE = `<div style="max-width:480px;margin:0 auto;padding:24px;font:16px/1.5 sans-serif;color:#16191F">
<h1 style="font-size:20px">{{title}}</h1>
<p style="white-space:pre-wrap">{{body}}</p>
{{#if code}}<p style="padding:16px;border-radius:12px;background:#E3F2FD;color:#0D5AA7;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">{{code}}</p>{{/if}}
</div>`;

/** Sends an e-mail or an SMS, by the form of `contact`. Throws `unavailable` when the service fails. */
export async function sendToContact(
  { mailer, smsGateway }: ServerDependencies,
  contact: string,
  message: ContactMessage,
): Promise<void> {
  if (!isEmail(contact)) return smsGateway.sendMessage(contact, message.title, message.body);
  // Loaded here, so that functions that send no e-mail start faster.
  const { default: handlebars } = await import('handlebars');
  return mailer.sendEmail({
    to: contact,
    subject: message.title,
    text: message.body,
    html: handlebars.compile(EMAIL_TEMPLATE)(message),
  });
}
