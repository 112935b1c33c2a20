export const todayWords = {
  settings: 'Ajustes',
  goOnReading: 'Seguir leyendo',
  startReading: 'Empezar a leer la Biblia',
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
