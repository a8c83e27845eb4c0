import { createPalette } from './palette';

function parseColor(color) {
  const [red, green, blue, alpha = 255] = color
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16));
  return { channels: [red, green, blue], opacity: alpha / 255 };
}

/** WCAG's relative luminance of `color` drawn over `backdrop`. */
function getLuminance(color, backdrop = color) {
  const { channels, opacity } = parseColor(color);
  const [red, green, blue] = channels
    .map(
      (channel, index) =>
        (channel * opacity + parseColor(backdrop).channels[index] * (1 - opacity)) / 255,
    )
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast([text, fill, backdrop]) {
  const [darker, lighter] = [getLuminance(text), getLuminance(fill, backdrop)].sort(
    (left, right) => left - right,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

function listTextPairs(palette) {
  const surfaces = [palette.page, palette.card, palette.alertCard];
  return [
    ...[palette.text, palette.secondaryText, palette.onContainer].flatMap((text) =>
      [...surfaces, palette.container].map((fill) => [text, fill]),
    ),
    ...Object.values(palette.tones).flatMap(({ text, fill }) =>
      [fill, ...surfaces].map((surface) => [text, surface]),
    ),
    ...[...Object.values(palette.solidTones), palette.badge].map((fill) => [palette.white, fill]),
    [palette.onBand, palette.band],
    [palette.onBand, palette.bandTile, palette.band],
    [palette.band, palette.white],
    [palette.onPrimary, palette.primary],
    [palette.primary, palette.card],
    [palette.card, palette.text],
    [palette.secondaryText, palette.tones.neutral.fill],
  ];
}

test.each(
  ['resident', 'staff', 'guard', 'partner'].flatMap((role) => [
    [role, 'light'],
    [role, 'dark'],
  ]),
)('every text colour of the %s %s theme has a contrast of 4.5', (role, scheme) => {
  expect(
    listTextPairs(createPalette(role, scheme)).filter((pair) => getContrast(pair) < 4.5),
  ).toEqual([]);
});
