import Joi from 'joi';

import {
  getBase64Length,
  MAXIMUM_PHOTO_BYTES,
  MAXIMUM_THUMBNAIL_BYTES,
  type PhotoContent,
} from '@/domain/photo';

import { defineMutation } from './contract';

/** The JPEG signature FF D8 FF, in base64. */
const JPEG_PATTERN = /^\/9j\/[A-Za-z0-9+/]+={0,2}$/;

function createJpegSchema(maximumBytes: number): Joi.StringSchema {
  return Joi.string().custom((content: string, helpers) => {
    if (content.length > getBase64Length(maximumBytes)) return helpers.error('photoTooLarge');
    return JPEG_PATTERN.test(content) ? content : helpers.error('photoNotImage');
  });
}

export const photoUrlSchema = Joi.string().pattern(/^photos\/[A-Za-z0-9]{1,60}$/);

export const uploadPhotoContract = defineMutation<PhotoContent, { photoUrl: string }>(
  'uploadPhoto',
  Joi.object({
    content: createJpegSchema(MAXIMUM_PHOTO_BYTES),
    thumbnail: createJpegSchema(MAXIMUM_THUMBNAIL_BYTES),
  }),
);
