import { CATEGORY_COLORS, THEME_COLORS } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2's relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const value = parseInt(hexByte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const STATUS_TOKENS = ['accent', 'success', 'warning', 'danger'];

const TOKEN_PAIRS = [
  ['foreground', 'raised'],
  ...['foreground', 'muted', ...STATUS_TOKENS].flatMap((text) =>
    ['background', 'surface', 'subtle'].map((surface) => [text, surface]),
  ),
  ...STATUS_TOKENS.flatMap((token) => [
    [token, `${token}-tint`],
    ['muted', `${token}-tint`],
  ]),
];

describe.each(Object.entries(THEME_COLORS))('the %s scheme', (_scheme, colors) => {
  it.each(TOKEN_PAIRS)('has readable %s text on %s', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });
});

it.each(Object.entries(CATEGORY_COLORS))('has readable text on the %s tint', (_name, { tint }) => {
  expect(getContrastRatio(THEME_COLORS.light.foreground, tint)).toBeGreaterThan(MIN_CONTRAST_RATIO);
});
