import { getDefaultValidity } from './passRules';

test.each([
  ['2027-01-18T09:41:30', '2027-01-18T09:40:00', '2027-01-18T23:59:59.999'],
  ['2027-01-18T23:30:00', '2027-01-18T23:30:00', '2027-01-19T01:30:00'],
])('at %s the default pass runs from %s to %s', (...localTimes) => {
  const [now, validFrom, validTo] = localTimes.map((time) => Date.parse(`${time}+03:00`));

  expect(getDefaultValidity(now, 'Europe/Moscow')).toEqual({ validFrom, validTo });
});
