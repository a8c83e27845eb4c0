export const meters = {
  kinds: {
    cold_water: 'Холодная вода',
    hot_water: 'Горячая вода',
    electricity_day: 'Электричество, день',
    electricity_night: 'Электричество, ночь',
    gas: 'Газ',
    heat: 'Отопление',
  },
  units: { m3: 'м³', kwh: 'кВт·ч', gcal: 'Гкал' },
};

export const metersErrors = {};
