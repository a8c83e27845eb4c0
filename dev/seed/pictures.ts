import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PhotoContent } from '@/domain/photo';

export type PictureName =
  | 'rink'
  | 'snow'
  | 'yard'
  | 'leak'
  | 'lamp'
  | 'meter'
  | 'logo-water'
  | 'logo-cleaning'
  | 'logo-bakery'
  | 'logo-laundry'
  | 'bottle'
  | 'pump'
  | 'cooler'
  | 'bread'
  | 'croissant'
  | 'cake'
  | 'broom'
  | 'window'
  | 'shirt'
  | 'iron'
  | 'plumber'
  | 'key'
  | 'electrician';

/** A drawing from `pictures/`, as the photo picker would return it. */
export function readPicture(name: PictureName): PhotoContent {
  const readBase64 = (fileName: string): string =>
    readFileSync(join(__dirname, 'pictures', fileName), 'base64');
  return { content: readBase64(`${name}.jpg`), thumbnail: readBase64(`${name}.thumbnail.jpg`) };
}
