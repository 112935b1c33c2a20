export const massWords = {
  readings: 'Lecturas',
  missal: 'Misal',
  readingsSummary: 'Lecturas de la misa',
  missing: 'Faltan los textos de la misa de este día',
};
