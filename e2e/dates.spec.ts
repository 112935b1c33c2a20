import { button, expect, heading, open, shownText, test } from './support/test';

const chip = (page, date) => button(page, new RegExp(`${date}\\. Cambiar`));

test.describe('in Mexico City at 23:30', () => {
  test.use({ timezoneId: 'America/Mexico_City', locale: 'es-MX' });

  for (const path of [
    '/',
    '/?fecha=2027-12-12',
    '/lecturas',
    '/lecturas?fecha=2027-12-12',
    '/oficio/compline',
  ]) {
    test(`${path} is still 12 December`, async ({ page }) => {
      await open(page, path, '2027-12-12T23:30:00-06:00');
      await expect(
        shownText(page, 'Domingo, 12 de diciembre de 2027'),
      ).toBeVisible();
    });
  }

  test('the region presets the general calendar, which Hoy names', async ({
    page,
  }) => {
    await open(page, '/', '2027-01-03T08:00:00-06:00');
    await expect(heading(page, /Epifanía/)).toBeVisible();
    await expect(shownText(page, 'Calendario Romano General')).toBeVisible();
  });
});

for (const [timezoneId, now, next] of [
  ['America/Santiago', '2027-09-04T12:00:00-04:00', '5 de septiembre de 2027'],
  ['Europe/Madrid', '2027-10-31T00:30:00+02:00', '1 de noviembre de 2027'],
]) {
  test.describe(`over the clock change in ${timezoneId}`, () => {
    test.use({ timezoneId });
    test(`the next day is ${next}`, async ({ page }) => {
      await open(page, '/lecturas', now);
      await button(page, 'Día siguiente').click();
      await expect(chip(page, next)).toBeVisible();
    });
  });
}

test('overnight Hoy moves on, but the hour being prayed does not', async ({
  page,
}) => {
  await open(page, '/', '2027-01-06T23:50:00+01:00');
  await button(page, /Oficio de lectura \+ Laudes/).click();
  await expect(heading(page, 'Invitatorio')).toBeVisible();
  await page.clock.fastForward('20:00');
  await expect(page.getByText('Jueves, 7 de enero de 2027')).toBeAttached();
  await expect(shownText(page, 'Miércoles, 6 de enero de 2027')).toBeVisible();
  await expect(heading(page, /Epifanía del Señor/)).toBeVisible();
  await button(page, 'Volver').click();
  await expect(chip(page, '7 de enero de 2027')).toBeVisible();
});

test('a date picked on Hoy carries into Readings, Missal and Breviary', async ({
  page,
}) => {
  await open(page);
  await chip(page, '6 de enero de 2027').click();
  await button(page, 'Año siguiente').click();
  await button(page, 'Mes siguiente').click();
  await button(page, 'Martes, 29 de febrero de 2028').click();
  for (const tile of [/^Lecturas$/, /^Misal$/]) {
    await button(page, tile).click();
    await expect(button(page, 'Día siguiente')).toBeVisible();
    await expect(chip(page, '29 de febrero de 2028')).toBeVisible();
    await button(page, /^Volver$/).click();
  }
  await page.getByRole('tab', { name: 'Breviario' }).click();
  await expect(heading(page, 'Breviario')).toBeVisible();
  await button(page, 'Volver a hoy').click();
  await expect(chip(page, '6 de enero de 2027')).toBeVisible();
});

test("the picker stops at the pack's last month", async ({ page }) => {
  await open(page, '/?fecha=2050-12-01');
  await chip(page, '1 de diciembre de 2050').click();
  await expect(button(page, 'Mes siguiente')).toBeDisabled();
  await expect(button(page, 'Año siguiente')).toBeDisabled();
  await expect(button(page, 'Mes anterior')).toBeEnabled();
});

for (const path of [
  '/',
  '/breviario',
  '/lecturas',
  '/misal',
  '/oficio/lauds',
]) {
  test(`${path} outside the range says so and returns to today`, async ({
    page,
  }) => {
    await open(page, `${path}?fecha=2051-01-01`);
    await expect(
      heading(page, 'No hay contenido para esta fecha'),
    ).toBeVisible();
    await button(page, 'Volver a hoy').last().click();
    await expect(heading(page, /Epifanía del Señor/)).toBeVisible();
  });
}
