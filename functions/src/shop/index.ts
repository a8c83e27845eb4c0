import type { Topic } from '@/functions/src/core/operation';

import { getPartnerSales } from './getPartnerSales';
import { placeOrder } from './placeOrder';
import { refundOrder } from './refundOrder';
import { saveCatalogItem } from './saveCatalogItem';
import { savePartner } from './savePartner';
import { setPartnerActive } from './setPartnerActive';

export const shopTopic: Topic = {
  operations: [
    placeOrder,
    refundOrder,
    saveCatalogItem,
    savePartner,
    setPartnerActive,
    getPartnerSales,
  ],
};
