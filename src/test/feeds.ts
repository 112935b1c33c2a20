/** Feeds in our own words, for every test of the news. */

export const rssItem = (number, fields = {}) =>
  `<item>${Object.entries({
    title: `<![CDATA[Noticia de prueba ${number}]]>`,
    link: `https://noticias.example/${number}`,
    pubDate: new Date(Date.UTC(2027, 0, 1, 12, number)).toUTCString(),
    ...fields,
  })
    .map(([tag, text]) => (tag === 'raw' ? text : `<${tag}>${text}</${tag}>`))
    .join('')}</item>`;

export const rss = (...items) =>
  `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel>
<title>Agencia de prueba</title><link>https://noticias.example/</link>
${items.join('\n')}
</channel></rss>`;

export const rssOf = count =>
  rss(...Array.from({ length: count }, (_, index) => rssItem(index + 1)));

export const HTML_PAGE =
  '<!doctype html><html><head><title>Acceso a la red</title></head><body><p>Inicia sesión<br></body></html>';
