import { button, expect, heading, open, shownText, test } from './support/test';

const field = page => page.getByRole('textbox', { name: 'Buscar una palabra' });

test('check 10: "alianza" opens its definition, with references that open the Bible', async ({
  page,
}) => {
  await open(page, '/diccionario');
  await field(page).fill('alianza');
  await button(page, /^Alianza$/).click();
  await expect(heading(page, /^Alianza$/)).toBeVisible();
  await expect(shownText(page, /Dios.{100}/)).toBeVisible();
  const references = page.getByRole('link', { name: /en la Biblia$/ });
  await expect(references.nth(2)).toBeVisible();

  await references.first().click();
  await expect(page).toHaveURL(/\/pasaje\/\w{3}\.\d+/);
  await page.goBack();
  await button(page, 'Volver').click();
  await expect(field(page)).toHaveValue('alianza');
});

test('runs from A to Z under letter headings, and a search starts at its top', async ({
  page,
}) => {
  await open(page, '/diccionario');
  await expect(heading(page, /^A$/)).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(heading(page, /^Z$/)).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await field(page).fill(' ANGEL ');
  await expect(button(page, /^Ángel/).first()).toBeInViewport();
  await expect(heading(page, /^[A-Z]$/)).toHaveCount(0);
});

test('a search without results, and an entry that does not exist, lead back to the list', async ({
  page,
}) => {
  await open(page, '/diccionario/no-existe');
  await expect(heading(page, 'Esta entrada no existe')).toBeVisible();
  await button(page, 'Ver todas las entradas').click();
  await field(page).fill('xqxq');
  await expect(heading(page, /No hay ninguna entrada/)).toBeVisible();
  await button(page, 'Ver todas las entradas').click();
  await expect(heading(page, /^A$/)).toBeVisible();
});
