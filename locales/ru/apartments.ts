export const apartments = {
  account: 'Л/с {{accountNumber}}',
  collected: 'Собрано',
  collectedSum: 'Собрано {{collected, money}} из {{billed, money}}',
  outstanding: 'Не оплачено',
  standings: { paid: 'Оплачено', unpaid: 'К оплате', overdue: 'Долг', unbilled: 'Без счёта' },
  add: 'Добавить квартиры',
  addOne: 'Добавить одну квартиру',
  import: 'Загрузить из файла',
  empty: 'Квартир пока нет',
  emptyHint: 'Загрузите список из учётной программы, и жители смогут привязать свои квартиры.',
  noBills: 'Счетов нет',
  noBillsHint: 'Загрузите начисления за месяц или выставьте один счёт.',
  search: {
    title: 'Поиск квартиры',
    label: 'Квартира, л/с или житель',
    prompt: 'Какую квартиру найти?',
    hint: 'Например: 48, 2-48 для дома 2, лицевой счёт или фамилия.',
    pick: 'Выберите квартиру',
  },
  residents: {
    title: 'Жители',
    empty: 'Эту квартиру ещё никто не привязал.',
    moveOut: 'Отвязать',
    moveOutTitle: 'Житель съехал?',
    moveOutMessage:
      '{{name}} сразу потеряет доступ к квартире, а выданные пропуска будут отозваны.',
    movedOut: 'Доступ к квартире закрыт',
  },
  form: {
    createTitle: 'Новая квартира',
    editTitle: 'Данные квартиры',
    hints: {
      building: 'Например: 2 или 5 корп. 2',
      number: 'Например: 48 или 12А. Кладовую или машино-место подпишите: кл. 7',
      accountNumber: 'Как в квитанции, с нулями в начале',
    },
  },
};

export const apartmentsErrors = {
  apartmentExists: 'В этом доме уже есть квартира с таким номером',
  accountNumberTaken: 'Этот лицевой счёт уже есть у другой квартиры',
};
