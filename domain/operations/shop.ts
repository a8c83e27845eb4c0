import Joi from 'joi';

import type { Kopecks } from '@/domain/money';
import {
  MAXIMUM_ORDER_ITEM_COUNT,
  MAXIMUM_QUANTITY,
  type Order,
  type OrderItem,
} from '@/domain/order';
import type { CatalogItem, Partner } from '@/domain/partner';
import { createTextSchema, idSchema, instantSchema, reasonSchema } from '@/domain/schemas';

import { defineMutation, defineQuery } from './contract';
import { photoUrlSchema } from './photos';

export type OrderDetails = Pick<Order, 'comment' | 'preferredTime'>;

export const orderDetailsSchema = Joi.object({
  comment: createTextSchema(500).allow(''),
  preferredTime: instantSchema.allow(null),
});

export interface PlaceOrderInput extends OrderDetails {
  apartmentId: string;
  partnerId: string | null;
  items: Pick<OrderItem, 'itemId' | 'qty'>[];
}

export const placeOrderContract = defineMutation<PlaceOrderInput, { orderId: string }>(
  'placeOrder',
  orderDetailsSchema.keys({
    apartmentId: idSchema,
    partnerId: idSchema.allow(null),
    items: Joi.array()
      .items(
        Joi.object({ itemId: idSchema, qty: Joi.number().integer().min(1).max(MAXIMUM_QUANTITY) }),
      )
      .min(1)
      .max(MAXIMUM_ORDER_ITEM_COUNT)
      .unique('itemId'),
  }),
);

/** Refunds an accepted order that cannot be fulfilled, and closes it as done. */
export const refundOrderContract = defineMutation<{ orderId: string; reason: string }>(
  'refundOrder',
  Joi.object({ orderId: idSchema, reason: reasonSchema }),
);

/** From 1 ₽ to 1,000,000 ₽. */
export const priceSchema = Joi.number().integer().min(100).max(100_000_000);

export type CatalogItemContent = Pick<
  CatalogItem,
  'title' | 'description' | 'price' | 'isService' | 'active'
>;

export const catalogItemContentSchema = Joi.object({
  title: createTextSchema(80),
  description: createTextSchema(1000).allow(''),
  price: priceSchema,
  isService: Joi.boolean(),
  active: Joi.boolean(),
});

/** A partner's catalogue or, with a null `partnerId`, the management company's. */
export interface CatalogOwner {
  complexId: string;
  partnerId: string | null;
}

export const saveCatalogItemContract = defineMutation<
  CatalogItemContent & CatalogOwner & { itemId: string | null; imageUrl: string | null },
  { itemId: string }
>(
  'saveCatalogItem',
  catalogItemContentSchema.keys({
    complexId: idSchema,
    partnerId: idSchema.allow(null),
    itemId: idSchema.allow(null),
    imageUrl: photoUrlSchema.allow(null),
  }),
);

export type PartnerContent = Pick<Partner, 'name' | 'description'>;

export const partnerContentSchema = Joi.object({
  name: createTextSchema(60),
  description: createTextSchema(80).allow(''),
});

/** A null `partnerId` adds a partner. */
export const savePartnerContract = defineMutation<
  PartnerContent & { complexId: string; partnerId: string | null; logoUrl: string | null },
  { partnerId: string }
>(
  'savePartner',
  partnerContentSchema.keys({
    complexId: idSchema,
    partnerId: idSchema.allow(null),
    logoUrl: photoUrlSchema.allow(null),
  }),
);

export interface PartnerInput {
  complexId: string;
  partnerId: string;
}

const partnerSchema = Joi.object({ complexId: idSchema, partnerId: idSchema });

export const setPartnerActiveContract = defineMutation<PartnerInput & { active: boolean }>(
  'setPartnerActive',
  partnerSchema.keys({ active: Joi.boolean() }),
);

export interface PartnerSales {
  /** The orders paid in the current month and not refunded. */
  orderCount: number;
  total: Kopecks;
  /** Over all orders. Null without a rating. */
  averageRating: number | null;
}

export const getPartnerSalesContract = defineQuery<PartnerInput, PartnerSales>(
  'getPartnerSales',
  partnerSchema,
);
