export const bills = {
  title: 'Квитанции',
  import: 'Загрузить файл',
  single: 'Одна квитанция',
  imports: 'Загруженные файлы',
  empty: 'Квитанции ещё не загружали',
  emptyHint: 'Загрузите начисления за месяц из учётной программы. Жители получат уведомление.',
  run: {
    statuses: { running: 'Не завершена', finished: 'Выставлены', withdrawn: 'Отозваны' },
    unfinished: 'Пока сохранено: {{storedCount}}. Если загрузка остановилась, загрузите тот же файл ещё раз.',
    withdraw: 'Отозвать',
    withdrawTitle: 'Отозвать квитанции',
    withdrawHint: 'Неоплаченные квитанции из «{{fileName}}» будут отозваны, оплаченные останутся. Жители увидят причину.',
    withdrawn: 'Отозвано: {{withdrawnCount}}. Оплачены или в оплате: {{keptCount}}',
  },
  detail: {
    due: 'Оплатить до {{day}}',
    total: 'Итого',
    overdue: 'Просрочена',
    nothingToPay: 'Платить не нужно',
    correct: 'Исправить',
    withdraw: 'Отозвать',
    withdrawTitle: 'Отозвать квитанцию',
    withdrawHint: 'Житель увидит причину и больше не сможет её оплатить.',
    withdrawn: 'Квитанция отозвана',
  },
  form: {
    createTitle: 'Новая квитанция',
    editTitle: 'Исправление квитанции',
    apartment: 'Квартира',
    period: 'Месяц',
    category: 'Вид квитанции',
    dueDate: 'Оплатить до',
    service: 'Услуга {{position}}',
    amount: 'Сумма {{position}}, ₽',
    addLine: 'Добавить услугу',
    removeLine: 'Убрать услугу {{position}}',
    issue: 'Выставить квитанцию',
    issued: 'Квитанция выставлена',
  },
  notifications: {
    issued: { title: 'Новая квитанция', body: 'Готова квитанция за {{period, period}}' },
  },
  activity: {
    created: 'Выставлена квитанция за {{period, period}}: {{address, address}}, {{total, money}}',
    changed:
      'Исправлена квитанция за {{period, period}}: {{address, address}}, было {{previousTotal, money}}, стало {{total, money}}',
    withdrawn:
      'Отозвана квитанция за {{period, period}}: {{address, address}}, {{total, money}}. $t(payments.withdrawalReasons.{{reason}})',
    importWithdrawn: 'Отозваны неоплаченные квитанции из «{{fileName}}». $t(payments.withdrawalReasons.{{reason}})',
  },
};

export const billsErrors = {
  billExists: 'У квартиры уже есть такая квитанция за этот месяц. Исправьте её на странице квартиры.',
  billLocked: 'Квитанция оплачена или оплачивается, изменить её нельзя',
  billSettled: 'Квитанцию за этот месяц отозвали как оплаченную или перенесённую, выставить её снова нельзя',
  billAlreadyWithdrawn: 'Квитанция уже отозвана',
  invalidBillAmount: 'Введите сумму, например 1250,50',
};
