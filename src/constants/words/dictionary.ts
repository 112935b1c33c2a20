export const dictionaryWords = {
  title: 'Diccionario',
  search: 'Buscar una palabra',
  noMatch: 'No hay ninguna entrada con esa palabra',
  noMatchHint: 'Prueba con otra forma de escribirla o con menos letras.',
  showAll: 'Ver todas las entradas',
  references: 'En la Biblia',
  noEntry: 'Esta entrada no existe',
};
