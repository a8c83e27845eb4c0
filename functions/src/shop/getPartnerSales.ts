import { AggregateField } from 'firebase-admin/firestore';

import { COMPLEXES } from '@/domain/complex';
import { getPartnerSalesContract } from '@/domain/operations/shop';
import { PAYMENTS } from '@/domain/payment';
import { REQUESTS } from '@/domain/request';
import { getDayStart, getPeriod } from '@/domain/time';
import { defineOperation } from '@/functions/src/core/operation';
import { getCollection, getRecord } from '@/functions/src/core/records';

import { requireCatalogOwner } from './access';

export const getPartnerSales = defineOperation(getPartnerSalesContract, {
  access: requireCatalogOwner,
  async handle(dependencies, _caller, { complexId, partnerId }) {
    const { timezone } = await getRecord(dependencies, COMPLEXES, complexId);
    const period = getPeriod(dependencies.clock.getTime(), timezone);
    const [sales, ratings] = await Promise.all([
      getCollection(dependencies, PAYMENTS)
        .where('partnerId', '==', partnerId)
        .where('status', '==', 'succeeded')
        .where('paidAt', '>=', getDayStart(`${period}-01`, timezone))
        .aggregate({ orderCount: AggregateField.count(), total: AggregateField.sum('amount') })
        .get(),
      getCollection(dependencies, REQUESTS)
        .where('partnerId', '==', partnerId)
        .where('rating', '>', 0)
        .aggregate({ averageRating: AggregateField.average('rating') })
        .get(),
    ]);
    return { ...sales.data(), ...ratings.data() };
  },
});
