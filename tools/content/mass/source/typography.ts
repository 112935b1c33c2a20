const RULES: [RegExp, string][] = [
  [/[\u00ad´]/g, ''],
  [/ ([,.;:!?»”)])/g, '$1'],
  [/([«“¿¡(]) (?=.)/g, '$1'],
  [/(?<!\.)\.\.(?!\.)/g, '.'],
  [/,,/g, ','],
  // A stop or comma that lost its space.
  [/([a-záéíóúñ»”][.,;:])(?=[A-ZÁÉÍÓÚ«“¿¡])/g, '$1 '],
  [/([a-záéíóúñ][,;])(?=[a-záéíóúñ])/g, '$1 '],
  [/^(\s*)Amen\./, '$1Amén.'],
];

/** Mends the spacing and stray marks that scanning left around punctuation. */
export function mendTypography(text: string): string {
  return RULES.reduce(
    (mended, [pattern, right]) => mended.replace(pattern, right),
    text,
  );
}
