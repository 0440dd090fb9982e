import { readFile } from 'node:fs/promises';

import { subHours } from 'date-fns';
import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';

import { renderIllustration } from '../seed/illustrations';

const ILLUSTRATION_NAMES = ['balloon', 'orchard'];

function readSampleFile(name: string): Promise<string> {
  return readFile(new URL(name, import.meta.url), 'utf8');
}

/** Serves a news feed and a calendar, as a university's own sites would. */
export function registerSampleSourceRoutes(server: FastifyInstance): void {
  server.get('/sources/news.xml', async (_request, reply) => {
    reply.type('application/rss+xml');
    return (await readSampleFile('news.xml')).replace(/(\d+) hours ago/g, (_match, hours) =>
      subHours(Date.now(), Number(hours)).toUTCString(),
    );
  });
  server.get('/sources/events.ics', (_request, reply) => {
    reply.type('text/calendar');
    return readSampleFile('events.ics');
  });
  for (const name of ILLUSTRATION_NAMES) {
    server.get(`/sources/images/${name}.webp`, async (_request, reply) => {
      reply.type('image/webp');
      return sharp(await renderIllustration(name))
        .webp({ quality: 95, effort: 0 })
        .toBuffer();
    });
  }
}
