import appConfig from '../../app.config';
import { rss, rssItem } from '../../src/test/feeds';

const PICTURES = 'https://fotos.example/';
const PICTURE =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1"><rect width="1" height="1" fill="teal"/></svg>';

export const FEED = rss(
  rssItem(1),
  rssItem(2, { raw: `<media:content url="${PICTURES}2"/>` }),
);

/**
 * Answers for the configured feed inside the browser, so that its host is never contacted.
 * Set `answer` to a body, to 'offline' or to 'silence'. Call it before any visit to News.
 */
export async function standInFeed(page, answer = FEED) {
  const feed = { answer, requests: 0 };
  const headers = { 'access-control-allow-origin': '*' };
  await page.route(appConfig.extra.newsFeedUrl, async route => {
    feed.requests++;
    if (feed.answer === 'offline') await route.abort('internetdisconnected');
    else if (feed.answer !== 'silence')
      await route.fulfill({ headers, body: feed.answer });
  });
  await page.route(`${PICTURES}*`, route =>
    route.fulfill({ contentType: 'image/svg+xml', body: PICTURE }),
  );
  return feed;
}
