import { darkScheme, lightScheme } from './schemes';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast([ink, ground]) {
  const [light, dark] = [luminance(ink), luminance(ground)].sort((a, b) => b - a);
  return (light + 0.05) / (dark + 0.05);
}

test.each([lightScheme, darkScheme])(
  'every ink meets WCAG AA (dark: $dark)',
  ({ colors, tones }) => {
    const inks = [colors.text, colors.muted, ...Object.values(tones).map(({ ink }) => ink)];
    const grounds = [colors.card, colors.page, colors.pageTop];
    const pairs = [
      ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
      ...Object.values(tones).flatMap(({ ink, wash }) => [
        [ink, wash],
        [colors.muted, wash],
        [colors.onPrimary, ink],
      ]),
      [colors.onPrimary, colors.primary],
      [colors.onInverse, colors.inverse],
      [colors.inverseAccent, colors.inverse],
      [colors.sidebarMuted, colors.sidebar],
      [colors.sidebarText, colors.sidebarActive],
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
    expect(contrast([colors.outline, colors.card])).toBeGreaterThanOrEqual(3);
  },
);
