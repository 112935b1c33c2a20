/** Lower case without accents. The ñ stays: "año" and "ano" are different words. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/n\u0303/g, 'ñ')
    .replace(/[\u0300-\u036f\u00ad]/g, '');
}
