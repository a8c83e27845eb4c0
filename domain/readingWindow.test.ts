import { getReadingWindow } from './readingWindow';

describe.each([
  ['Europe/Kaliningrad', '+02:00'],
  ['Asia/Kamchatka', '+12:00'],
])('in %s', (timezone, offset) => {
  test.each([
    ['2027-01-14T23:59:59', false, '2027-01-15'],
    ['2027-01-15T00:00:00', true, '2027-01-15'],
    ['2027-01-25T23:59:59', true, '2027-01-15'],
    ['2027-01-26T00:00:00', false, '2027-02-15'],
    ['2026-12-25T23:59:59', true, '2026-12-15'],
    ['2026-12-31T23:59:59', false, '2027-01-15'],
    ['2027-01-01T00:00:00', false, '2027-01-15'],
  ])('at %s isOpen is %s for the window of %s', (localTime, isOpen, opensOn) => {
    expect(getReadingWindow(Date.parse(localTime + offset), timezone)).toMatchObject({
      isOpen,
      opensOn,
      period: opensOn.slice(0, 7),
    });
  });
});
