import { toOpenApi } from '../http/openapi';
import { route, type Route } from '../http/route';
import { checkDatabase } from '../services/health';

export function systemRoutes(allRoutes: () => Route[]): Route[] {
  return [
    route({
      method: 'get',
      path: '/health',
      caller: 'anyone',
      summary: 'Answer 200 while the database does',
      async handle(ctx) {
        await checkDatabase(ctx);
        return { body: { status: 'ok' } };
      },
    }),
    route({
      method: 'get',
      path: '/openapi.json',
      caller: 'anyone',
      summary: 'Get this document',
      handle: ({ settings, replyShapes }) => ({
        body: toOpenApi(allRoutes(), settings.publicUrl, replyShapes),
      }),
    }),
  ];
}
