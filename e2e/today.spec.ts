import { blocksText } from '../src/domain/richText';
import { content, dayOf } from './support/pack';
import { button, expect, heading, open, shownText, test } from './support/test';

/** The longest of its first lines, since many prayers open alike. */
const firstWords = section =>
  blocksText(section.blocks.filter(({ kind }) => kind !== 'rubric'))
    .split('\n')
    .slice(0, 4)
    .sort((a, b) => b.length - a.length)[0]
    .slice(0, 60);

test('check 1: a fresh install with no network shows the day, its verse and its saints', async ({
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await open(page, '/', '2027-08-28T08:00:00+02:00');
  const day = await dayOf('2027-08-28');
  const [verse, saints] = [
    await content.getDailyVerse(day),
    await content.getSaintNames(day),
  ];
  await expect(heading(page, /San Agustín/)).toBeVisible();
  await expect(
    shownText(page, 'Blanco · Memoria · Tiempo ordinario · Semana 21'),
  ).toBeVisible();
  await expect(button(page, saints[0].name)).toBeVisible();
  await button(page, verse.text).click();
  await expect(
    page.getByTestId(`verse-${verse.passage.split('-')[0]}`),
  ).toBeInViewport();
});

test('St Joseph follows his transfer to 20 March 2028', async ({ page }) => {
  await open(page, '/', '2028-03-20T08:00:00+01:00');
  await expect(heading(page, /San José/)).toBeVisible();
  await button(page, /^San José/)
    .first()
    .click();
  await expect(shownText(page, 'Se celebra el 19 de marzo')).toBeVisible();
});

test('Hoy returns to the verse last read', async ({ page }) => {
  await open(page, '/biblia/leer/JHN.3.16');
  await expect(page.getByTestId('verse-JHN.3.16')).toBeInViewport();
  await page.getByRole('tab', { name: 'Hoy' }).click();
  await expect(button(page, /Seguir leyendo.*Jn 3,16/)).toBeVisible();
  await page.reload();
  await button(page, /Seguir leyendo/).click();
  await expect(page.getByTestId('verse-JHN.3.16')).toBeInViewport();
});

test("check 3: picking the date a week ahead shows that day's readings", async ({
  page,
}) => {
  await open(page, '/lecturas');
  await button(page, /Cambiar la fecha/).click();
  await button(page, 'Miércoles, 13 de enero de 2027').click();
  await expect(button(page, /13 de enero de 2027\. Cambiar/)).toBeVisible();
  const [first] = (await content.getReadings(await dayOf('2027-01-13')))
    .readings;
  await expect(shownText(page, firstWords(first))).toBeVisible();
  await page.getByRole('link', { name: /Abrir .* 2, ?14/ }).click();
  await expect(page.getByTestId('verse-HEB.2.14')).toBeInViewport();
});

test("check 4: the next-day arrow shows the next day's collect", async ({
  page,
}) => {
  const collectOf = async date =>
    firstWords(
      (await content.getMass(await dayOf(date))).sections.find(
        ({ key }) => key === 'collect',
      ),
    );
  await open(page, '/misal');
  await expect(shownText(page, await collectOf('2027-01-06'))).toBeVisible();
  await button(page, 'Día siguiente').click();
  await expect(shownText(page, await collectOf('2027-01-07'))).toBeVisible();
  await expect(shownText(page, await collectOf('2027-01-06'))).toHaveCount(0);
  await button(page, /Lecturas de la misa/).click();
  await expect(heading(page, 'Primera lectura')).toBeVisible();
});
