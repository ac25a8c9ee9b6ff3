import path from 'node:path';
import express, { type Router } from 'express';
import helmet from 'helmet';
import { notFound } from '../http/errors';

/** Serves the built console. Any address that is not one of its files is one of its pages. */
export function consolePages(folder: string, publicUrl: () => string): Router {
  const root = path.resolve(folder);
  return express
    .Router()
    .use(
      helmet({
        strictTransportSecurity: false,
        xFrameOptions: { action: 'deny' },
        contentSecurityPolicy: {
          directives: {
            // The logo's address is the public one, which need not be where the console was opened.
            imgSrc: ["'self'", 'data:', 'blob:', () => new URL(publicUrl()).origin],
            styleSrc: ["'self'"],
            fontSrc: ["'self'", 'data:'],
            frameAncestors: ["'none'"],
            upgradeInsecureRequests: null,
          },
        },
      }),
    )
    .use(
      '/assets',
      express.static(path.join(root, 'assets'), {
        // These files' names change with their contents.
        setHeaders: (res) => res.setHeader('cache-control', 'public, max-age=31536000, immutable'),
      }),
      (_req, _res, next) => next(notFound('file')),
    )
    .use(express.static(root, { redirect: false }))
    .get('/{*page}', (_req, res) => res.sendFile('index.html', { root }));
}
