import { BANNER_GRADIENT, COLORS, TONE_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['text', 'muted', 'primary', 'danger', 'caution'].flatMap((text) =>
    ['page', 'surface', 'primaryFill'].map((fill) => ({ text, fill })),
  ),
  ...Object.values(TONE_COLORS),
  { text: 'onPrimary', fill: 'primary' },
  { text: 'onInverse', fill: 'inverse' },
  { text: 'inverseAccent', fill: 'inverse' },
];

it.each(['light', 'dark'])('every text color of the %s scheme meets WCAG AA on its fills', (scheme) => {
  const colors = COLORS[scheme];
  expect(
    COLOR_PAIRS.filter(({ text, fill }) => computeContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST),
  ).toEqual([]);
});

it.each(BANNER_GRADIENT)('banner text meets WCAG AA on %s', (fill) => {
  expect(computeContrast(COLORS.light.onMedia, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
