import { COLORS } from './colors';

const MIN_CONTRAST = 4.5;
const BADGE_TINT_OPACITY = 0.1;

function parseChannels(hexColor: string) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
}

/** The relative luminance that WCAG 2 defines. */
function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastOnTint(textColor: string, surfaceColor: string) {
  const text = parseChannels(textColor);
  const tint = parseChannels(surfaceColor).map(
    (value, index) => value + (text[index] - value) * BADGE_TINT_OPACITY,
  );
  const [darker, lighter] = [getLuminance(text), getLuminance(tint)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(['light', 'dark'] as const)(
  'every %s text colour is legible on its own tint',
  (scheme) => {
    const { background, surface, border, ...textColors } = COLORS[scheme];

    const illegibleColors = Object.entries(textColors).filter(
      ([, color]) => getContrastOnTint(color, surface) < MIN_CONTRAST,
    );

    expect(illegibleColors).toEqual([]);
  },
);
