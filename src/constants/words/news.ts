export const newsWords = {
  title: 'Noticias',
  refresh: 'Actualizar las noticias',
  offline: 'Sin conexión. Estas son las últimas noticias guardadas.',
  refreshFailed: 'No se pudieron actualizar las noticias.',
  unavailable: 'Noticias no disponibles',
  unavailableHint: 'Comprueba tu conexión.',
  empty: 'No hay noticias por ahora',
  emptyHint: 'Vuelve a mirar más tarde.',
  openFailed: 'No se pudo abrir la noticia.',
};
