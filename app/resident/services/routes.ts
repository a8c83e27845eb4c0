import type { ScreenMap } from '@/app/navigation/types';
import type { Seller } from '@/domain/cart';
import type { CatalogItem } from '@/domain/partner';

import { CartScreen } from './CartScreen';
import { CatalogItemScreen } from './CatalogItemScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { SellerCatalogScreen } from './SellerCatalogScreen';

export type ResidentServicesRoutes = {
  SellerCatalog: { seller: Seller; description: string };
  CatalogItem: { seller: Seller; item: CatalogItem };
  Cart: undefined;
  Checkout: undefined;
};

export const residentServicesScreens: ScreenMap<ResidentServicesRoutes> = {
  SellerCatalog: SellerCatalogScreen,
  CatalogItem: CatalogItemScreen,
  Cart: CartScreen,
  Checkout: CheckoutScreen,
};
