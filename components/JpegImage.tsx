import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

/** A base64 JPEG. It is never written to the image library's unencrypted disk cache. */
export function JpegImage({
  base64,
  ...props
}: { base64: string } & Omit<ImageProps, 'source'>): ReactElement {
  return (
    <Image
      source={{ uri: `data:image/jpeg;base64,${base64}` }}
      cachePolicy="memory"
      contentFit="cover"
      alt=""
      {...props}
    />
  );
}
