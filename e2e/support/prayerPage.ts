import { scrollBy, shown } from './reader';
import { button, expect } from './test';

const list = page => shown(page, 'reading-list');

/** The rows on screen, from the top, as [index, text]. */
export function rowsInView(page) {
  return list(page).evaluate(element => {
    const { top, bottom } = element.getBoundingClientRect();
    return [...element.querySelectorAll('[data-testid^="prayer-row-"]')]
      .filter(row => {
        const box = row.getBoundingClientRect();
        return box.bottom > top + 2 && box.top < bottom;
      })
      .map(row => [Number(row.dataset.testid.split('-')[2]), row.innerText])
      .sort(([a], [b]) => a - b);
  });
}

export const topRow = async page => (await rowsInView(page))[0]?.[1];

/** Scrolls to the end, a screen at a time, and gives every row's text by index. */
export async function readToTheEnd(page) {
  const rows = [];
  await expect(page.getByTestId('prayer-row-0')).toBeVisible();
  for (let isAtEnd = false; ;) {
    for (const [index, text] of await rowsInView(page)) rows[index] = text;
    if (isAtEnd) return rows;
    await scrollBy(page, 600);
    isAtEnd = await list(page).evaluate(
      e => e.scrollTop + e.clientHeight >= e.scrollHeight - 2,
    );
  }
}

export async function jumpToSection(page, name) {
  await button(page, 'Índice').click();
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
  await expect.poll(() => topRow(page)).toContain(name);
}
