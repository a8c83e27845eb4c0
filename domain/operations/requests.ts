import Joi from 'joi';

import { phoneSchema } from '@/domain/contact';
import {
  MAXIMUM_RATING,
  MAXIMUM_REQUEST_PHOTO_COUNT,
  type Request,
  REQUEST_CATEGORIES,
  REQUEST_STATUSES,
  type RequestParty,
  type RequestStatus,
} from '@/domain/request';
import { createTextSchema, idSchema, instantSchema, reasonSchema } from '@/domain/schemas';

import { defineMutation } from './contract';
import { photoUrlSchema } from './photos';

export const MAXIMUM_COMMENT_LENGTH = 1000;

export type RequestContent = Pick<
  Request,
  'category' | 'description' | 'preferredTime' | 'isEmergency'
>;

export const requestContentSchema = Joi.object({
  category: Joi.any().custom((category, helpers) =>
    REQUEST_CATEGORIES.includes(category) ? category : helpers.error('requestCategoryMissing'),
  ),
  description: createTextSchema(2000),
  preferredTime: instantSchema.allow(null),
  isEmergency: Joi.boolean(),
});

export interface CreatedRequest {
  requestId: string;
  number: number;
}

export const createRequestContract = defineMutation<
  RequestContent & { apartmentId: string; photoUrls: string[] },
  CreatedRequest
>(
  'createRequest',
  requestContentSchema.keys({
    apartmentId: idSchema,
    photoUrls: Joi.array()
      .items(photoUrlSchema.optional())
      .unique()
      .custom((urls: string[], helpers) =>
        urls.length > MAXIMUM_REQUEST_PHOTO_COUNT ? helpers.error('requestPhotoLimit') : urls,
      ),
  }),
);

/** `userId` names a resident with an account, who then follows the request in the app. */
export type CallerRequest = RequestContent &
  Pick<Request, 'userId' | 'contactName' | 'contactPhone'>;

export const callerRequestSchema = requestContentSchema.keys({
  userId: idSchema.allow(null),
  contactName: createTextSchema(100),
  contactPhone: phoneSchema.allow(null).empty('').optional().default(null),
});

export const fileRequestContract = defineMutation<
  CallerRequest & { complexId: string; apartmentId: string },
  CreatedRequest
>('fileRequest', callerRequestSchema.keys({ complexId: idSchema, apartmentId: idSchema }));

/** `party` is the side that the caller acts for: a dispatcher may also be a request's author. */
export interface RequestAction {
  requestId: string;
  party: RequestParty;
}

const actionSchema = Joi.object({ requestId: idSchema, party: Joi.valid('author', 'assignee') });

export interface StatusChangeInput extends RequestAction {
  /** The status that the caller saw. */
  fromStatus: RequestStatus;
  toStatus: RequestStatus;
  reason: string | null;
}

export const changeRequestStatusContract = defineMutation<StatusChangeInput>(
  'changeRequestStatus',
  actionSchema.keys({
    fromStatus: Joi.valid(...REQUEST_STATUSES),
    toStatus: Joi.valid(...REQUEST_STATUSES),
    reason: Joi.when('toStatus', {
      is: 'rejected',
      then: reasonSchema,
      otherwise: Joi.valid(null),
    }),
  }),
);

export const commentOnRequestContract = defineMutation<RequestAction & { text: string }>(
  'commentOnRequest',
  actionSchema.keys({ text: createTextSchema(MAXIMUM_COMMENT_LENGTH) }),
);

export const rateRequestContract = defineMutation<{ requestId: string; rating: number }>(
  'rateRequest',
  Joi.object({ requestId: idSchema, rating: Joi.number().integer().min(1).max(MAXIMUM_RATING) }),
);
