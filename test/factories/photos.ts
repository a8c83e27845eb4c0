import type { PhotoContent } from '@/domain/photo';

/** Bytes with a JPEG signature, which is all that the server checks. */
export function buildJpeg(byteCount = 300): string {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.alloc(byteCount - 3, 1)]).toString(
    'base64',
  );
}

export function buildPhotoContent(): PhotoContent {
  return { content: buildJpeg(3000), thumbnail: buildJpeg() };
}
