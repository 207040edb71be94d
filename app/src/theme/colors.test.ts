import { colorsByScheme, fills, tintOpacity } from './colors';

const backgroundTokens = ['background', 'surface', 'surfaceRaised'];

function parseChannels(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
}

/** The relative luminance of WCAG 2. */
function computeLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast of `textColor` on `backgroundColor` after tinting the background with the text color. */
function computeContrast(textColor, backgroundColor, opacity = 0) {
  const text = parseChannels(textColor);
  const background = parseChannels(backgroundColor).map(
    (value, index) => value + (text[index] - value) * opacity,
  );
  const luminances = [computeLuminance(text) + 0.05, computeLuminance(background) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(colorsByScheme))('the %s theme', (_, colors) => {
  const textTokens = Object.keys(colors).filter((token) => ![...backgroundTokens, 'border'].includes(token));

  it.each(backgroundTokens)('gives every text color a contrast of 4.5 on %s', (background) => {
    expect(textTokens.filter((token) => computeContrast(colors[token], colors[background]) < 4.5)).toEqual(
      [],
    );
  });

  it.each(['background', 'surface'])(
    'gives every text color a contrast of 4.5 on its own tint over %s',
    (background) => {
      expect(
        textTokens.filter((token) => computeContrast(colors[token], colors[background], tintOpacity) < 4.5),
      ).toEqual([]);
    },
  );
});

it.each([
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onBright', 'highlight'],
  ['onBright', 'selected'],
])('gives %s a contrast of 4.5 on the %s fill', (text, fill) => {
  expect(computeContrast(fills[text], fills[fill])).toBeGreaterThanOrEqual(4.5);
});
