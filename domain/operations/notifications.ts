import Joi from 'joi';

import { defineMutation } from './contract';

const tokenSchema = Joi.string().max(4096);

export const registerPushTokenContract = defineMutation<{
  token: string;
  platform: 'ios' | 'android';
}>('registerPushToken', Joi.object({ token: tokenSchema, platform: Joi.valid('ios', 'android') }));

export const removePushTokenContract = defineMutation<{ token: string }>(
  'removePushToken',
  Joi.object({ token: tokenSchema }),
);

export const markInboxReadContract = defineMutation<object>('markInboxRead', Joi.object({}));
