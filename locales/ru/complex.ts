export const complex = {
  setup: {
    title: 'Настройте комплекс',
    progress: '{{doneCount}} из {{stepCount}}',
    steps: {
      apartments: 'Добавьте квартиры',
      meters: 'Добавьте счётчики',
      team: 'Пригласите команду',
      bills: 'Выставьте первые счета',
    },
    hints: {
      apartments: 'Жители найдут свою по лицевому счёту',
      meters: 'С начальными показаниями',
      team: 'Сотрудников, охрану и партнёров',
      bills: 'Из вашей учётной программы',
    },
    hide: 'Скрыть список',
  },
  settings: {
    title: 'Настройки комплекса',
    name: 'Название',
    timezone: 'Часовой пояс: {{timezone}}',
    requestDueDays: 'Срок выполнения заявки, дней',
    requestDueDaysHint: 'После этого срока новая заявка считается просроченной.',
    contacts: 'Контакты для жителей',
    emergencyPhone: 'Аварийная служба',
    emergencyPhoneHint: 'Этот номер жители увидят при аварии.',
    phone: 'Телефон офиса',
    email: 'Почта офиса',
    address: 'Адрес офиса',
    officeHours: 'Часы работы',
  },
  log: {
    title: 'Журнал действий',
    subjects: { bill: 'Счета', membership: 'Жители', reading: 'Показания', role: 'Команда' },
    deletedAccount: 'Удалённый аккаунт',
    empty: 'Изменений пока нет',
    emptyHint: 'Здесь видно, кто и когда менял роли, жителей, счета и показания.',
  },
};

export const complexErrors = {
  complexNameTaken: 'Комплекс с таким названием уже есть',
};
