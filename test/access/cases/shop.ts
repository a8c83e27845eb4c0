import { startPaymentContract } from '@/domain/operations/payments';
import {
  changeRequestStatusContract,
  commentOnRequestContract,
} from '@/domain/operations/requests';
import {
  getPartnerSalesContract,
  placeOrderContract,
  refundOrderContract,
  saveCatalogItemContract,
  savePartnerContract,
  setPartnerActiveContract,
} from '@/domain/operations/shop';
import { ORDERS } from '@/domain/order';
import { CATALOG_ITEMS, PARTNERS } from '@/domain/partner';
import { PAYMENTS } from '@/domain/payment';
import { REQUEST_EVENTS, REQUESTS } from '@/domain/request';
import { createPhotoCase } from '@/test/access/commonCases';
import {
  type AccessCases,
  type CollectionCase,
  APPROVED_RESIDENTS,
  MEMBERS,
} from '@/test/access/types';
import { buildRequestEvent } from '@/test/factories/requests';
import { buildCatalogItem, buildOrder, buildPartner, storeOrder } from '@/test/factories/shop';

function createPartner({ server, complex, partnerId }) {
  return server.database.putRecord(PARTNERS, buildPartner(complex, { id: partnerId }));
}

function createItem({ server, complex }, partnerId) {
  return server.database.putRecord(CATALOG_ITEMS, buildCatalogItem(complex, partnerId));
}

function createOrder({ server, complex, apartment, users }, partnerId, fields = {}) {
  const item = buildCatalogItem(complex, partnerId);
  return storeOrder(server.database, buildOrder(apartment, users.approved, item, fields));
}

async function createEvent(fixture, fields) {
  const { request } = await createOrder(fixture, fixture.partnerId);
  return fixture.server.database.putRecord(REQUEST_EVENTS, buildRequestEvent(request, fields));
}

async function createActionInput(fixture, input) {
  const { request } = await createOrder(fixture, fixture.partnerId);
  return { ...input, requestId: request.id, party: 'assignee' };
}

async function createItemInput(fixture, partnerId) {
  const { id, thumbnail, ...item } = await createItem(fixture, partnerId);
  return { ...item, itemId: id, title: 'Changed' };
}

async function createPartnerInput(fixture) {
  return { complexId: fixture.complex.id, partnerId: (await createPartner(fixture)).id };
}

async function createRefundInput(fixture, partnerId) {
  const { order } = await createOrder(fixture, partnerId, { status: 'accepted' });
  return { orderId: order.id, reason: 'Out of stock' };
}

const ORDER_FIELDS = ['complexId', 'apartmentId', 'userId', 'register', 'partnerId', 'isPaid'];
const PARTNER_CONTENT = { name: 'Changed', description: '', logoUrl: null };

const partnerCase: CollectionCase = {
  collection: PARTNERS,
  readers: [...APPROVED_RESIDENTS, 'staff', 'partner'],
  listReaders: [...APPROVED_RESIDENTS, 'staff'],
  createRecord: createPartner,
  listFields: ['complexId'],
};

const partnerItemCase: CollectionCase = {
  description: "a partner's item",
  collection: CATALOG_ITEMS,
  readers: [...APPROVED_RESIDENTS, 'staff', 'partner'],
  createRecord: (fixture) => createItem(fixture, fixture.partnerId),
  listFields: ['complexId', 'partnerId'],
};

export const cases: AccessCases = {
  collections: [
    partnerCase,
    createPhotoCase(partnerCase),
    partnerItemCase,
    createPhotoCase(partnerItemCase),
    {
      description: 'a paid service',
      collection: CATALOG_ITEMS,
      readers: [...APPROVED_RESIDENTS, 'staff'],
      createRecord: (fixture) => createItem(fixture, null),
      listFields: ['complexId', 'partnerId'],
    },
    {
      description: 'a paid shop order',
      collection: ORDERS,
      readers: ['approved', 'partner'],
      createRecord: async (fixture) => (await createOrder(fixture, fixture.partnerId)).order,
      listFields: ORDER_FIELDS,
    },
    {
      description: 'an unpaid shop order',
      collection: ORDERS,
      readers: ['approved'],
      createRecord: async (fixture) =>
        (await createOrder(fixture, fixture.partnerId, { isPaid: false })).order,
      listFields: ORDER_FIELDS,
    },
    {
      description: 'an order of a paid service',
      collection: ORDERS,
      readers: ['approved', 'staff'],
      createRecord: async (fixture) => (await createOrder(fixture, null)).order,
      listFields: ORDER_FIELDS,
    },
    {
      description: 'of a paid shop order',
      collection: REQUESTS,
      readers: ['approved', 'partner', 'staff'],
      createRecord: async (fixture) => (await createOrder(fixture, fixture.partnerId)).request,
      listFields: ORDER_FIELDS,
    },
    {
      description: 'of an unpaid shop order',
      collection: REQUESTS,
      readers: ['approved', 'staff'],
      createRecord: async (fixture) =>
        (await createOrder(fixture, fixture.partnerId, { isPaid: false })).request,
      listFields: ORDER_FIELDS,
    },
    {
      description: 'a comment on a shop order',
      collection: REQUEST_EVENTS,
      readers: ['approved', 'partner'],
      createRecord: (fixture) => createEvent(fixture, { type: 'comment' }),
      listFields: ['requestId'],
    },
    {
      description: 'a status of a shop order',
      collection: REQUEST_EVENTS,
      readers: ['approved', 'partner', 'staff'],
      createRecord: (fixture) => createEvent(fixture, { type: 'status' }),
      listFields: ['requestId', 'type'],
    },
    {
      description: "a shop order's payment",
      collection: PAYMENTS,
      readers: ['approved', 'staff'],
      createRecord: async (fixture) => (await createOrder(fixture, fixture.partnerId)).payment,
      listFields: ['complexId', 'apartmentId', 'userId', 'partnerId'],
    },
  ],
  operations: [
    {
      contract: placeOrderContract,
      callers: MEMBERS,
      async createInput(fixture) {
        const { id: partnerId } = await createPartner(fixture);
        const { id: itemId } = await createItem(fixture, partnerId);
        const details = { comment: '', preferredTime: null };
        return {
          ...details,
          apartmentId: fixture.apartment.id,
          partnerId,
          items: [{ itemId, qty: 1 }],
        };
      },
    },
    {
      description: 'an order',
      contract: startPaymentContract,
      callers: ['approved'],
      async createInput(fixture) {
        const { id: partnerId } = await createPartner(fixture);
        const { order } = await createOrder(fixture, partnerId, { isPaid: false });
        return { apartmentId: order.apartmentId, subjectType: 'order', subjectId: order.id };
      },
    },
    {
      description: 'as the assignee of a shop order',
      contract: changeRequestStatusContract,
      callers: ['partner'],
      createInput: (fixture) =>
        createActionInput(fixture, {
          fromStatus: 'new',
          toStatus: 'rejected',
          reason: 'Out of stock',
        }),
    },
    {
      description: 'as the assignee of a shop order',
      contract: commentOnRequestContract,
      callers: ['partner'],
      createInput: (fixture) => createActionInput(fixture, { text: 'On our way' }),
    },
    {
      description: 'a shop order',
      contract: refundOrderContract,
      callers: ['partner', 'staff'],
      createInput: (fixture) => createRefundInput(fixture, fixture.partnerId),
    },
    {
      description: 'a paid service',
      contract: refundOrderContract,
      callers: ['staff'],
      createInput: (fixture) => createRefundInput(fixture, null),
    },
    {
      description: "a partner's item",
      contract: saveCatalogItemContract,
      callers: ['partner'],
      createInput: (fixture) => createItemInput(fixture, fixture.partnerId),
    },
    {
      description: 'a paid service',
      contract: saveCatalogItemContract,
      callers: ['staff'],
      createInput: (fixture) => createItemInput(fixture, null),
    },
    {
      description: 'a new partner',
      contract: savePartnerContract,
      callers: ['staff'],
      createInput: ({ complex }) => ({
        ...PARTNER_CONTENT,
        complexId: complex.id,
        partnerId: null,
      }),
    },
    {
      description: 'an existing partner',
      contract: savePartnerContract,
      callers: ['staff', 'partner'],
      createInput: async (fixture) => ({
        ...PARTNER_CONTENT,
        ...(await createPartnerInput(fixture)),
      }),
    },
    {
      contract: setPartnerActiveContract,
      callers: ['staff'],
      createInput: async (fixture) => ({ ...(await createPartnerInput(fixture)), active: false }),
    },
    { contract: getPartnerSalesContract, callers: ['partner'], createInput: createPartnerInput },
  ],
};
