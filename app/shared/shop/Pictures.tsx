import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { JpegImage } from '@/components/JpegImage';
import type { CatalogItem, Partner } from '@/domain/partner';
import { radius, size as sizes } from '@/styles/tokens';

export function PartnerLogo({
  partner: { thumbnail },
  size = sizes.iconTile,
}: {
  partner: Partner;
  size?: number;
}): ReactElement {
  return thumbnail ? (
    <JpegImage base64={thumbnail} style={{ width: size, height: size, borderRadius: size / 2 }} />
  ) : (
    <IconTile icon="storefront-outline" size={size} isRound />
  );
}

/** The item's thumbnail, or an icon when it has none or is not loaded. */
export function ItemPicture({ item, size }: { item?: CatalogItem; size: number }): ReactElement {
  return item?.thumbnail ? (
    <JpegImage
      base64={item.thumbnail}
      style={{ width: size, height: size, borderRadius: radius.card }}
    />
  ) : (
    <IconTile icon={item?.isService ? 'toolbox-outline' : 'package-variant-closed'} size={size} />
  );
}
