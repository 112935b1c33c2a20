export const saintWords = {
  title: 'Santoral',
  feast: (date: string): string => `Se celebra el ${date}`,
};
