import type { FakePaymentGateway } from '@/dev/fakes/paymentGateway';
import { SEED_PARTNER_ID, type SeedContext } from '@/dev/seed/context';
import { type PictureName, readPicture } from '@/dev/seed/pictures';
import { SEED_SELLERS } from '@/dev/seed/shopCatalog';
import type { Apartment } from '@/domain/apartment';
import type { Collection, StoredRecord } from '@/domain/collection';
import { checkPaymentContract, startPaymentContract } from '@/domain/operations/payments';
import { changeRequestStatusContract, rateRequestContract } from '@/domain/operations/requests';
import { placeOrderContract } from '@/domain/operations/shop';
import { CATALOG_ITEMS, PARTNERS } from '@/domain/partner';
import { getPhotoUrl, type PhotoReference, PHOTOS } from '@/domain/photo';
import type { RequestStatus } from '@/domain/request';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { User } from '@/domain/user';
import { runPendingTasks } from '@/functions/src/tasks/runTask';
import { buildCatalogItem, buildPartner } from '@/test/factories/shop';

interface SeedOrder {
  customer: { user: User; apartment: Apartment };
  ageMs: number;
  quantities: Partial<Record<PictureName, number>>;
  partnerId?: string | null;
  statuses?: RequestStatus[];
  comment?: string;
  rating?: number;
  isUnpaid?: boolean;
}

const DONE_STATUSES: RequestStatus[] = ['accepted', 'in_progress', 'done'];

async function storePicture(
  { database, users }: SeedContext,
  name: PictureName,
  parentCollection: Collection<StoredRecord>,
  parentId: string,
): Promise<PhotoReference> {
  const { id, thumbnail } = await database.putRecord(PHOTOS, {
    ...readPicture(name),
    id: name.replace('-', ''),
    userId: users.staff.id,
    parentCollection: parentCollection.name,
    parentId,
    deleteAt: null,
  });
  return { url: getPhotoUrl(id), thumbnail };
}

async function seedCatalog(context: SeedContext): Promise<void> {
  const { complex, database, now } = context;
  for (const [index, { partner, isService, items }] of SEED_SELLERS.entries()) {
    if (partner) {
      const { logo, ...fields } = partner;
      const { url: logoUrl, thumbnail } = await storePicture(context, logo, PARTNERS, partner.id);
      const createdAt = now - (700 - index) * DAY_MS;
      await database.putRecord(
        PARTNERS,
        buildPartner(complex, { ...fields, logoUrl, thumbnail, createdAt }),
      );
    }
    for (const [id, title, roubles, description] of items) {
      const { url: imageUrl, thumbnail } = await storePicture(context, id, CATALOG_ITEMS, id);
      const fields = {
        id,
        title,
        description,
        price: roubles * 100,
        isService,
        imageUrl,
        thumbnail,
      };
      await database.putRecord(
        CATALOG_ITEMS,
        buildCatalogItem(complex, partner?.id ?? null, fields),
      );
    }
  }
}

/** Takes an order through the real operations, each a few minutes after the last. */
async function seedOrder(
  { callOperation, dependencies, now, users }: SeedContext,
  {
    customer,
    ageMs,
    quantities,
    partnerId = SEED_PARTNER_ID,
    statuses = [],
    comment = '',
    rating,
    isUnpaid,
  }: SeedOrder,
): Promise<void> {
  const { user } = customer;
  const apartmentId = customer.apartment.id;
  let time = now - ageMs;
  const items = Object.entries(quantities).map(([itemId, qty]) => ({ itemId, qty }));
  const preferredTime = comment ? Math.ceil(now / HOUR_MS + 8) * HOUR_MS : null;
  const order = { apartmentId, partnerId, items, comment, preferredTime };
  const { orderId } = await callOperation(user, placeOrderContract, order, time);
  if (isUnpaid) return;

  const subject = { apartmentId, subjectType: 'order', subjectId: orderId } as const;
  const { paymentId } = await callOperation(user, startPaymentContract, subject, time);
  await (dependencies.paymentGateway as FakePaymentGateway).decidePayment(paymentId, 'succeeded');
  await callOperation(user, checkPaymentContract, { paymentId }, time);

  let fromStatus: RequestStatus = 'new';
  for (const toStatus of statuses) {
    time += 25 * MINUTE_MS;
    const reason = toStatus === 'rejected' ? 'Нет в наличии' : null;
    const change = { requestId: orderId, party: 'assignee', fromStatus, toStatus, reason } as const;
    await callOperation(
      partnerId ? users.partner : users.staff,
      changeRequestStatusContract,
      change,
      time,
    );
    fromStatus = toStatus;
  }
  await runPendingTasks({ ...dependencies, clock: { getTime: () => time } });
  if (rating) await callOperation(user, rateRequestContract, { requestId: orderId, rating }, time);
}

export async function seedFeature(context: SeedContext): Promise<void> {
  const { users, otherResidents } = context;
  const resident = { user: users.resident, apartment: context.apartment };
  const neighbour = { user: users.neighbour, apartment: context.neighbourApartment };
  const orders: SeedOrder[] = [
    {
      customer: neighbour,
      ageMs: 6 * MINUTE_MS,
      quantities: { bottle: 2, pump: 1 },
      comment: 'Третий подъезд, домофон не работает: позвоните.',
    },
    { customer: otherResidents[0] ?? neighbour, ageMs: 25 * MINUTE_MS, quantities: { bottle: 1 } },
    { customer: resident, ageMs: 2 * HOUR_MS, quantities: { bottle: 2 }, statuses: ['accepted'] },
    {
      customer: resident,
      ageMs: 3 * HOUR_MS,
      quantities: { bread: 1, croissant: 4 },
      partnerId: 'corner-bakery',
      isUnpaid: true,
    },
    { customer: resident, ageMs: 5 * DAY_MS, quantities: { cooler: 1 }, statuses: ['rejected'] },
    { customer: neighbour, ageMs: 5 * HOUR_MS, quantities: { key: 2 }, partnerId: null },
    ...[resident, ...otherResidents.slice(0, 7)].map((customer, index) => ({
      customer,
      ageMs: (7 + index ** 3 * 2) * DAY_MS,
      quantities: { bottle: 2 + (index % 3) },
      statuses: DONE_STATUSES,
      rating: index % 4 === 3 ? 4 : 5,
    })),
  ];
  await seedCatalog(context);
  for (const order of orders) await seedOrder(context, order);
}
