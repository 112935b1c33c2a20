export const todayWords = {
  settings: 'Ajustes',
  dailyVerse: 'Versículo del día',
  saints: 'Santos del día',
  noSaints: 'Hoy no se conmemora ningún santo',
  sections: 'Secciones',
  tiles: {
    bible: 'Biblia',
    breviary: 'Breviario',
    readings: 'Lecturas',
    missal: 'Misal',
    rosary: 'Rosario',
    dictionary: 'Diccionario',
    news: 'Noticias',
  },
};
