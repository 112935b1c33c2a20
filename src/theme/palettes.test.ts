import { palettes } from './palettes';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const grounds = [
    palette.ground,
    palette.surface,
    palette.accentWash,
    ...Object.values(palette.highlight),
  ];

  test.each(['text', 'muted', 'accent', 'rubric', 'danger'])(
    'keeps %s readable on every ground and highlight',
    tone => {
      expect(
        grounds.filter(ground => contrast(palette[tone], ground) < 4.5),
      ).toEqual([]);
    },
  );

  test('keeps text readable on the filled colours', () => {
    expect(contrast(palette.onAccent, palette.accent)).toBeGreaterThan(4.5);
    expect(contrast(palette.onAccent, palette.danger)).toBeGreaterThan(4.5);
    expect(contrast(palette.onBrand, palette.brand)).toBeGreaterThan(4.5);
  });
});
