export const meters = {
  kinds: {
    cold_water: 'Cold water',
    hot_water: 'Hot water',
    electricity_day: 'Electricity, day',
    electricity_night: 'Electricity, night',
    gas: 'Gas',
    heat: 'Heat',
  },
  units: { m3: 'm³', kwh: 'kWh', gcal: 'Gcal' },
};

export const metersErrors = {};
