import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { LOOPBACK_HOST } from 'dev/emulators/config';
import { createChromiumPdf } from 'dev/standIns/chromiumPdf';
import { createDeviceRoutes } from './deviceRoutes';

interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** Absolute. It holds one subdirectory per simulated device. */
  dataDirectory: string;
  serveBundle: RequestHandler;
}

export interface PreviewServer {
  url: string;
  dataDirectory: string;
  close(): Promise<void>;
}

// Refusing other host names stops a web page from reaching the server through
// a DNS name that resolves to loopback.
const requireLoopbackHost: RequestHandler = (request, response, next) => {
  if ([LOOPBACK_HOST, 'localhost'].includes(request.hostname)) {
    next();
  } else {
    response.sendStatus(403);
  }
};

export async function startPreviewServer({
  port,
  dataDirectory,
  serveBundle,
}: PreviewServerOptions): Promise<PreviewServer> {
  const chromiumPdf = createChromiumPdf();
  const server = express()
    .use(requireLoopbackHost)
    .use(express.static('dev/previewServer/public'))
    .use('/fonts', express.static('src/assets/fonts'))
    .use(
      '/fonts',
      express.static(
        'node_modules/@react-native-vector-icons/fontawesome6/fonts',
      ),
    )
    .use('/pdfjs', express.static('node_modules/pdfjs-dist/build'))
    .use('/data', express.static(dataDirectory))
    .use('/devices', createDeviceRoutes(dataDirectory, chromiumPdf.convertHtml))
    .get('/dev/preview.bundle', serveBundle)
    .listen(port, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    dataDirectory,
    async close() {
      server.close();
      server.closeAllConnections();
      await chromiumPdf.close();
    },
  };
}
