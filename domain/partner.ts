import { defineCollection } from './collection';
import type { Kopecks } from './money';
import { getPhotoReference, type PhotoReference } from './photo';
import type { Instant } from './time';

export interface Partner {
  id: string;
  complexId: string;
  name: string;
  /** One line under the name, such as what the partner sells. */
  description: string;
  logoUrl: string | null;
  thumbnail: string | null;
  /** An inactive partner takes no new orders, and still finishes its open ones. */
  active: boolean;
  createdAt: Instant;
}

export interface CatalogItem {
  id: string;
  complexId: string;
  /** Null for a paid service of the management company. */
  partnerId: string | null;
  title: string;
  description: string;
  price: Kopecks;
  isService: boolean;
  active: boolean;
  imageUrl: string | null;
  thumbnail: string | null;
}

export const PARTNERS = defineCollection<Partner>('partners');
export const CATALOG_ITEMS = defineCollection<CatalogItem>('catalogItems');

export function getPartnerLogo({ logoUrl, thumbnail }: Partner): PhotoReference | null {
  return getPhotoReference(logoUrl, thumbnail);
}

export function getItemImage({ imageUrl, thumbnail }: CatalogItem): PhotoReference | null {
  return getPhotoReference(imageUrl, thumbnail);
}
