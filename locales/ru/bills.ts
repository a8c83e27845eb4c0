export const bills = {
  title: 'Счета',
  import: 'Из файла',
  single: 'Один счёт',
  imports: 'Загруженные файлы',
  empty: 'Счета ещё не загружали',
  emptyHint: 'Загрузите начисления за месяц из учётной программы. Жители получат уведомление.',
  previousYear: 'Предыдущий год',
  nextYear: 'Следующий год',
  run: {
    statuses: { running: 'Не завершено', finished: 'Выставлены', withdrawn: 'Отозваны' },
    unfinished:
      'Пока сохранено: {{storedCount}}. Если загрузка остановилась, загрузите тот же файл ещё раз.',
    withdraw: 'Отозвать',
    withdrawTitle: 'Отозвать счета',
    withdrawHint:
      'Неоплаченные счета из «{{fileName}}» будут отозваны, оплаченные останутся. Жители увидят причину.',
    withdrawn: 'Отозвано: {{withdrawnCount}}. Оплачены или оплачиваются: {{keptCount}}',
  },
  detail: {
    total: 'Итого',
    correct: 'Исправить',
    withdraw: 'Отозвать',
    withdrawTitle: 'Отозвать счёт',
    withdrawHint: 'Житель увидит причину и больше не сможет его оплатить.',
    withdrawn: 'Счёт отозван',
  },
  form: {
    createTitle: 'Новый счёт',
    editTitle: 'Исправление счёта',
    apartment: 'Квартира',
    period: 'Месяц',
    category: 'Вид счёта',
    dueDate: 'Оплатить до',
    dueDatePassed: 'Эта дата уже прошла: жители увидят счёт просроченным.',
    service: 'Услуга {{position}}',
    amount: 'Сумма {{position}}, ₽',
    addLine: 'Добавить услугу',
    removeLine: 'Убрать услугу {{position}}',
    issue: 'Выставить счёт',
    issued: 'Счёт выставлен',
  },
  notifications: {
    issued: { title: 'Новый счёт', body: 'Выставлен счёт за {{period, period}}' },
  },
  activity: {
    created: 'Выставлен счёт за {{period, period}}: {{address, address}}, {{total, money}}',
    changed:
      'Исправлен счёт за {{period, period}}: {{address, address}}, было {{previousTotal, money}}, стало {{total, money}}',
    withdrawn:
      'Отозван счёт за {{period, period}}: {{address, address}}, {{total, money}}. $t(payments.withdrawalReasons.{{reason}})',
    importWithdrawn:
      'Отозваны неоплаченные счета из «{{fileName}}». $t(payments.withdrawalReasons.{{reason}})',
  },
};

export const billsErrors = {
  billExists: 'У квартиры уже есть такой счёт за этот месяц. Исправьте его на странице квартиры.',
  billLocked: 'Счёт оплачен или оплачивается, изменить его нельзя',
  billSettled:
    'Счёт за этот месяц отозвали как оплаченный или перенесённый, выставить его снова нельзя',
  billAlreadyWithdrawn: 'Счёт уже отозван',
  invalidBillAmount: 'Введите сумму, например 1250,50',
};
