export const memberships = {
  link: {
    title: 'Привязка квартиры',
    intro:
      'Возьмите данные из любой квитанции. Управляющая компания подтвердит, что вы здесь живёте.',
    complex: 'Жилой комплекс',
    chooseComplex: 'Выберите комплекс',
    building: 'Дом',
    number: 'Квартира',
    accountNumber: 'Номер лицевого счёта',
    accountHint: 'Указан вверху квитанции',
    submit: 'Отправить на проверку',
    sent: 'Отправлено на проверку',
    noComplexes: 'Комплексов пока нет',
    noComplexesHint: 'Уточните в управляющей компании, подключена ли «Калитка».',
  },
  statuses: {
    pending: 'На проверке',
    approved: 'Подтверждена',
    rejected: 'Отклонена',
    revoked: 'Отвязана',
  },
  pendingTitle: 'Ждём подтверждения',
  pendingMessage:
    'Управляющая компания проверяет ваши данные. Новости уже доступны, а счета, заявки и пропуска откроются после подтверждения.',
  rejectedTitle: '{{address, address}}: отказано',
  rejectionReason: 'Причина: {{reason}}',
  account: 'Л/\u2060с\u00A0{{accountNumber}}',
  current: 'Текущая',
  switchTo: 'Перейти',
  add: 'Добавить квартиру',
  empty: 'Квартир пока нет',
  emptyHint: 'Привяжите квартиру, чтобы видеть счета и оставлять заявки.',
  leave: 'Отвязать',
  leaveTitle: '{{address, address}}: отвязать?',
  leaveMessage: 'Вы потеряете доступ к счетам и заявкам, а ваши пропуска будут отозваны.',
  left: 'Квартира отвязана',
  queue: {
    tab: 'Жители',
    empty: 'Никто не ждёт',
    emptyHint: 'Здесь появятся жители, которые привязали квартиру.',
    approveAll: 'Одобрить всех: {{count}}',
    approveFirst: 'Одобрить первых: {{count}}',
    approveAllTitle: 'Одобрить всех в списке?',
    approveAllMessage: 'Они увидят счета, счётчики и пропуска своих квартир.',
    approved: 'Одобрено: {{count}}',
    rejected: 'Отклонено',
    rejectTitle: 'Почему отказываете?',
    reasons: {
      notListed: 'Нет среди собственников и нанимателей',
      wrongApartment: 'Указана не та квартира',
      documents: 'Принесите документы в офис',
    },
  },
  notifications: {
    requested: {
      title: 'Новый житель ждёт подтверждения',
      body: '{{address, address}}: одобрите или отклоните запрос.',
    },
    approved: {
      title: 'Добро пожаловать домой',
      body: '{{address, address}}: квартира подтверждена. Счета, заявки и пропуска открыты.',
    },
    rejected: { title: 'Квартира не подтверждена', body: '{{address, address}}: {{reason}}' },
    revoked: {
      title: 'Доступ закрыт',
      body: '{{address, address}}: управляющая компания отвязала квартиру от вашего аккаунта.',
    },
  },
  activity: {
    approved: 'Житель подтверждён: {{name}}. {{address, address}}',
    rejected: 'Жителю отказано: {{name}}. {{address, address}}',
    revoked: 'Житель выселен: {{name}}. {{address, address}}',
    left: 'Квартира отвязана жителем. {{address, address}}',
  },
};

export const membershipsErrors = {
  apartmentMismatch: 'Квартира с такими данными не найдена. Сверьте их с квитанцией.',
  apartmentAlreadyLinked: 'Эта квартира уже привязана к вашему аккаунту',
  tooManyApartments: 'К аккаунту можно привязать не больше {{limit}} квартир',
  membershipAlreadyDecided: 'Этот запрос уже кто-то обработал',
  membershipEnded: 'Этот житель уже выселен',
};
