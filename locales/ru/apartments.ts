export const apartments = {
  account: 'Л/с {{accountNumber}}',
  search: {
    label: 'Квартира, счёт или житель',
    hint: 'Например: 48, 2-48 для дома 2, лицевой счёт или фамилия.',
    pick: 'Выберите квартиру',
  },
};

export const apartmentsErrors = {};
