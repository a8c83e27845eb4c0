import Joi from 'joi';

import { type GatewaySettings, postToGateway } from './httpsClient';

export interface SmsGateway {
  /** `recipient` is an E.164 phone number. */
  sendMessage(recipient: string, title: string, body: string): Promise<void>;
}

export function createHttpsSmsGateway(settings: GatewaySettings): SmsGateway {
  return {
    async sendMessage(recipient, title, body) {
      await postToGateway(
        settings,
        '/sms/send',
        { recipient, title, body },
        Joi.object({ status: Joi.valid('sent') }),
      );
    },
  };
}
