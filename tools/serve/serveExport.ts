import { createServer, type Server } from 'node:http';
import handler from 'serve-handler';

/** Serves a web export on loopback. Any address without a file gets the app, so deep links work. */
export function serveExport(folder: string, port: number): Promise<Server> {
  const server = createServer((request, response) =>
    handler(request, response, {
      public: folder,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  return new Promise(resolve =>
    server.listen(port, '127.0.0.1', () => resolve(server)),
  );
}
