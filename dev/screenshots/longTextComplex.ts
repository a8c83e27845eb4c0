import { TEST_PASSWORD } from '@/dev/seed/people';
import { APARTMENTS } from '@/domain/apartment';
import { BILLS } from '@/domain/bill';
import { COMPLEXES } from '@/domain/complex';
import { INVITATIONS } from '@/domain/invitation';
import { MEMBERSHIPS } from '@/domain/membership';
import { getOrderSubject } from '@/domain/order';
import { CATALOG_ITEMS, PARTNERS } from '@/domain/partner';
import { PAYMENTS } from '@/domain/payment';
import { POSTS } from '@/domain/post';
import { HOUR_MS } from '@/domain/time';
import { VOTES } from '@/domain/vote';
import { createAccount } from '@/functions/src/accounts/createAccount';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { buildBill } from '@/test/factories/bills';
import { buildApartment, buildComplex, buildMembership, buildUser } from '@/test/factories/core';
import { buildPost } from '@/test/factories/news';
import { buildPayment } from '@/test/factories/payments';
import { buildCatalogItem, buildOrder, buildPartner, storeOrder } from '@/test/factories/shop';
import { buildInvitation } from '@/test/factories/team';
import { buildVote } from '@/test/factories/votes';
import { createAdminDatabase } from '@/test/support/adminDatabase';

export const LONG_TEXT_EMAIL = 'aleksandra.rozhdestvenskaya-preobrazhenskaya@kalitka.example';

/**
 * Stores a complex with long names and seven-digit sums, apart from the seed. Its one user operates
 * a partner, and has an approved and a pending apartment.
 */
export async function createLongTextComplex(dependencies: ServerDependencies): Promise<void> {
  const database = createAdminDatabase(dependencies.firestore);
  const now = dependencies.clock.getTime();
  const complex = buildComplex({
    name: 'Северные высоты на Ленинградском проспекте, вторая очередь',
    address: 'Ленинградский проспект, 128, корпус 4, строение 2, помещение 14Н',
    officeHours: 'Пн–Чт, 9:00–18:00; Пт, 9:00–16:45; перерыв 13:00–13:45',
  });
  const apartment = buildApartment(complex, {
    building: '128 корп. 4',
    number: '1024А',
    accountNumber: '7701284001024',
  });
  const pendingApartment = buildApartment(complex, { building: '128 корп. 4', number: 'кл. 117' });
  const partner = buildPartner(complex, {
    name: 'Ремонтно-строительная мастерская братьев Колокольниковых',
    description: 'Перепланировка, электромонтаж и сантехнические работы',
  });
  const item = buildCatalogItem(complex, partner.id, {
    title: 'Капитальный ремонт трёхкомнатной квартиры с перепланировкой',
    description: 'Проект, согласование, демонтаж, черновая и чистовая отделка.',
    price: 100_000_000,
    isService: true,
  });
  const user = buildUser({
    id: 'long-text',
    name: 'Александра Константиновна Рождественская-Преображенская',
    email: LONG_TEXT_EMAIL,
    role: 'partner',
    partnerId: partner.id,
    roleComplexIds: [complex.id],
    residentComplexIds: [complex.id],
    approvedComplexIds: [complex.id],
  });
  const lines = [
    { service: 'Содержание и текущий ремонт общего имущества', amount: 118_734_512 },
    { service: 'Электроэнергия на общедомовые нужды', amount: 4_722_277 },
  ];
  const paidBill = buildBill(apartment, { lines, period: '2026-11' });
  const payment = buildPayment(apartment, paidBill, user.id, { createdAt: now - HOUR_MS });
  const orderRecords = buildOrder(apartment, user, item, {
    preferredTime: now + 5 * HOUR_MS,
    createdAt: now - 2 * HOUR_MS,
  });
  const order = { ...orderRecords.order, sellerName: partner.name };

  await Promise.all([
    createAccount(dependencies, user, TEST_PASSWORD),
    database.putRecord(COMPLEXES, complex),
    database.putRecord(APARTMENTS, apartment),
    database.putRecord(MEMBERSHIPS, buildMembership(user, apartment)),
    database.putRecord(
      MEMBERSHIPS,
      buildMembership(user, pendingApartment, { status: 'pending', createdAt: 0 }),
    ),
    database.putRecord(INVITATIONS, buildInvitation(complex, LONG_TEXT_EMAIL)),
    database.putRecord(BILLS, buildBill(apartment, { lines })),
    database.putRecord(BILLS, {
      ...paidBill,
      status: 'paid',
      paymentId: payment.id,
      paidAt: payment.paidAt,
    }),
    database.putRecord(PAYMENTS, payment),
    database.putRecord(PARTNERS, partner),
    database.putRecord(CATALOG_ITEMS, item),
    storeOrder(database, {
      order,
      request: {
        ...orderRecords.request,
        orderSummary: { sellerName: partner.name, total: order.total, paymentStatus: 'paid' },
      },
      payment: orderRecords.payment && { ...orderRecords.payment, subject: getOrderSubject(order) },
    }),
    database.putRecord(
      POSTS,
      buildPost(complex, {
        title:
          'Гидропневматическая промывка внутридомовых систем теплоснабжения в корпусах 2, 3 и 4',
        body: 'С понедельника по четверг возможны кратковременные отключения отопления и горячей воды.',
        isAlert: true,
      }),
    ),
    database.putRecord(
      VOTES,
      buildVote(complex, {
        question:
          'Как распорядиться средствами, сэкономленными на благоустройстве придомовой территории?',
        options: [
          'Установить систему видеонаблюдения на подземной автостоянке и во всех велосипедных комнатах',
          'Перенести на следующий год',
        ],
      }),
    ),
  ]);
}
