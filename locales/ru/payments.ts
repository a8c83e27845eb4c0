export const payments = {
  categories: { utilities: 'ЖКУ', capital_repair: 'Капремонт', other: 'Прочие начисления' },
  statuses: {
    unpaid: 'Не оплачен',
    processing: 'В обработке',
    paid: 'Оплачен',
    failed: 'Не прошёл',
    withdrawn: 'Отозван',
  },
  paymentStatuses: {
    created: 'В обработке',
    succeeded: 'Оплачено',
    failed: 'Не прошёл',
    refunding: 'Возврат в пути',
    refunded: 'Возвращено',
  },
  withdrawalReasons: {
    paid_at_bank: 'Оплачен в банке',
    carried_forward: 'Перенесён в следующий счёт',
    issued_in_error: 'Выставлен по ошибке',
  },
};

export const paymentsErrors = {};
