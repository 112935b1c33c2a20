import { serveExport } from './serveExport';

const port = Number(process.env.PORT ?? 8090);

void serveExport('dist/web', port).then(() =>
  console.log(`Serving dist/web at http://127.0.0.1:${port}`),
);
