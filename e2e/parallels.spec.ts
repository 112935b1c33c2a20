import { verseIdsOf } from '../src/domain/passage';
import { content } from './support/pack';
import {
  expectAtTop,
  expectLastRead,
  followFirstParallel,
  openSheet,
  scrollBy,
  sheet,
  title,
  topVerse,
  verse,
} from './support/reader';
import { button, expect, shownText, test } from './support/test';

const MARKED = /Pasaje señalado/;
const firstVerseOf = async passage =>
  verseIdsOf(passage, await content.getBooks())[0];
const firstTarget = async id =>
  firstVerseOf((await content.getParallels(id))[0].toRef);

const WAYS_BACK = {
  'on screen': page => button(page, /^Volver$/).click(),
  'in the browser': page => page.goBack(),
};

test('acceptance 2: the first parallel of Génesis 1,1 opens, and Back returns', async ({
  page,
}) => {
  await page.goto('/biblia');
  await button(page, 'Génesis').click();
  await page.getByRole('button', { name: 'Génesis 1', exact: true }).click();
  await expect(verse(page, 'GEN.1.1')).toHaveAccessibleName(
    / Con (pasajes|un)/,
  );
  await followFirstParallel(page, 'GEN.1.1');
  const target = verse(page, await firstTarget('GEN.1.1'));
  await expect(target).toBeInViewport();
  await expect(target).toHaveAccessibleName(MARKED);
  await button(page, /^Volver$/).click();
  await expect(title(page, 'Génesis 1')).toBeVisible();
  await expectAtTop(page, 'GEN.1.1');
});

for (const [way, goBack] of Object.entries(WAYS_BACK)) {
  for (const reader of ['/biblia/leer', '/pasaje']) {
    test(`Back ${way} from a parallel of Lc 1,68 restores the exact place in ${reader}`, async ({
      page,
    }) => {
      await page.goto(`${reader}/LUK.1.68`);
      await expectAtTop(page, 'LUK.1.68');
      await scrollBy(page, -250);
      const place = await topVerse(page);
      await followFirstParallel(page, 'LUK.1.68');
      await expect(shownText(page, 'Desde Lc 1,68')).toBeVisible();
      await goBack(page);
      await expect(verse(page, 'LUK.1.68')).toBeInViewport();
      await expectAtTop(page, place.id);
      // To the point: FlashList ignores differences of one.
      await expect
        .poll(async () => Math.abs((await topVerse(page)).y - place.y))
        .toBeLessThanOrEqual(1);
      await expectLastRead(page, place.id);
    });
  }

  test(`25 parallels in a row are 20 steps Back ${way}, in order`, async ({
    page,
  }) => {
    test.slow();
    await page.goto('/biblia');
    await page.getByRole('textbox').fill('Jn 3,16');
    await button(page, 'Ir a Juan 3,16').click();
    const trail = ['JHN.3.16'];
    while (trail.length <= 25) {
      const here = trail.at(-1);
      const targets = await Promise.all(
        (await content.getParallels(here))
          .slice(0, 3)
          .map(({ toRef }) => firstVerseOf(toRef)),
      );
      const onward = await Promise.all(
        targets.map(id => content.getParallels(id)),
      );
      const choice = targets.findIndex(
        (id, index) =>
          !trail.slice(-3).includes(id) && onward[index].length >= 3,
      );
      await openSheet(page, here);
      await page.getByTestId('parallel').nth(choice).click();
      trail.push(targets[choice]);
      await expect(verse(page, trail.at(-1))).toHaveAccessibleName(MARKED);
    }
    // Only the present screen and the one beneath it hold a page.
    await expect(page.getByLabel('Capítulo siguiente')).toHaveCount(2);
    for (const id of trail.slice(5, -1).reverse()) {
      await goBack(page);
      await expect(verse(page, id)).toHaveAccessibleName(MARKED);
      await expect(verse(page, id)).toBeInViewport();
      await expect(page).toHaveURL(new RegExp(id));
    }
    await goBack(page);
    await expect(title(page, 'Biblia')).toBeVisible();
  });
}

test("a parallel to a chapter's last verse is in view, marked and saved as last read", async ({
  page,
}) => {
  await page.goto('/biblia/leer/ROM.15.21');
  await openSheet(page, 'ROM.15.21');
  await button(page, /^Is 52,15 Cita/).click();
  await expect(verse(page, 'ISA.52.15')).toBeInViewport({ ratio: 1 });
  await expect(verse(page, 'ISA.52.15')).toHaveAccessibleName(MARKED);
  await expectLastRead(page, 'ISA.52.15');
  await button(page, 'Tamaño de letra').click();
  await button(page, 'Aumentar').click();
  await page.getByRole('tab', { name: 'Hoy' }).click();
  await expect(button(page, 'Seguir leyendo')).toContainText('Is 52,15');
});

test('the sheet closes by a drag on its title, and by a tap above it', async ({
  page,
}) => {
  await page.goto('/biblia/leer/GEN.1');
  await openSheet(page, 'GEN.1.1');
  await title(page, 'Gn 1,1').hover();
  await page.mouse.down();
  await page.mouse.move(150, 800, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openSheet(page, 'GEN.1.2');
  await page.touchscreen.tap(200, 100);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a range stays marked across chapters', async ({ page }) => {
  await page.goto('/pasaje/ISA.52.13-53.3');
  await expect(verse(page, 'ISA.52.13')).toBeInViewport();
  await expect(verse(page, 'ISA.52.12')).not.toHaveAccessibleName(MARKED);
  await expect(verse(page, 'ISA.52.15')).toHaveAccessibleName(MARKED);
  await button(page, 'El pasaje señalado continúa').click();
  await expect(verse(page, 'ISA.53.3')).toHaveAccessibleName(MARKED);
  await expect(verse(page, 'ISA.53.4')).not.toHaveAccessibleName(MARKED);
});

test('the sheet copies with the citation, unfolds its parallels and links its footnote', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/biblia/leer/MAT.1.23');
  await openSheet(page, 'MAT.1.23');
  await button(page, 'Copiar').click();
  await expect(page.getByRole('alert')).toHaveText('Se ha copiado Mt 1,23.');
  const [{ text }] = await content.getPassage('MAT.1.23');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `«${text}» (Mt 1,23)`,
  );

  await openSheet(page, 'MAT.1.23');
  await expect(page.getByTestId('parallel')).toHaveCount(3);
  await button(page, /^Ver \d+ más/).click();
  await expect(page.getByTestId('parallel')).toHaveCount(
    (await content.getParallels('MAT.1.23')).length,
  );
  await sheet(page).getByRole('link').first().click();
  await expect(shownText(page, 'Desde Mt 1,23')).toBeVisible();
});
