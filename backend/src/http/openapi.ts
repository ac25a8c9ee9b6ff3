import { LIMITS } from '@shiftlark/core/limits';
import { fileFieldsOf } from '../middleware/uploads';
import { toJsonSchema, type JsonSchema } from './json-schema';
import type { CallerKind, InputSchema, Route } from './route';

/** What the routes give. The build reads it from their handlers' types. */
export interface ReplyShapes {
  named: Record<string, JsonSchema>;
  /** `route` is a regular expression for a method and a path. */
  replies: { route: string; schema: JsonSchema }[];
}

const SESSION = { session: [] };

const ACCESS: Record<CallerKind, { description: string; security: object[] }> = {
  anyone: { description: 'Open to anyone.', security: [] },
  worker: { description: 'For anyone who is signed in.', security: [SESSION] },
  worker_or_leaver: {
    description: `For anyone who is signed in, or who left in the last ${LIMITS.leaverGraceDays} days.`,
    security: [SESSION],
  },
  employer: { description: 'For administrators and API keys.', security: [SESSION, { apiKey: [] }] },
  administrator: { description: 'For administrators, and not for API keys.', security: [SESSION] },
};

const TEXT = { type: 'string' };

const COMPONENTS = {
  securitySchemes: {
    session: { type: 'http', scheme: 'bearer', description: 'The token from POST /auth/verify.' },
    apiKey: { type: 'http', scheme: 'bearer', description: 'A key made in the console.' },
  },
  responses: {
    Error: {
      description:
        '400 or 422 for bad input, 401 or 403 for access, 404 for a missing or foreign record, 409 for a broken rule, 413 for too much, and 429 or 503 with Retry-After.',
      content: {
        'application/json': {
          schema: {
            type: 'object',
            required: ['error'],
            properties: {
              error: {
                type: 'object',
                required: ['code', 'message'],
                properties: {
                  code: TEXT,
                  message: TEXT,
                  fields: { type: 'object', additionalProperties: TEXT },
                  rows: {
                    type: 'array',
                    items: {
                      type: 'object',
                      properties: { row: { type: 'integer' }, column: TEXT, message: TEXT },
                    },
                  },
                },
              },
            },
          },
        },
      },
    },
  },
};

const describe = (schema?: InputSchema): JsonSchema => (schema ? toJsonSchema(schema.describe()) : {});

function parametersOf(place: 'path' | 'query', input?: InputSchema): object[] {
  const { properties = {}, required = [] } = describe(input);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBodyOf({ body, upload }: Route): object | undefined {
  if (!upload) return body && { required: true, content: { 'application/json': { schema: describe(body) } } };

  const { properties = {}, required = [] } = describe(body);
  const file = { type: 'string', format: 'binary', description: `At most ${upload.maxBytes} bytes.` };
  for (const [index, [name, maxItems]] of fileFieldsOf(upload).entries()) {
    properties[name] = maxItems === 1 ? file : { type: 'array', items: file, maxItems };
    if (index === 0) required.push(name);
  }
  return {
    required: true,
    content: { 'multipart/form-data': { schema: { type: 'object', properties, required } } },
  };
}

function operationOf(route: Route, shapes?: ReplyShapes): object {
  const name = `${route.method} ${route.path}`;
  const schema = shapes?.replies.find((reply) => new RegExp(reply.route).test(name))?.schema;
  return {
    operationId: name.replaceAll(':', 'by-').replace(/\W+(\w)/g, (_, letter: string) => letter.toUpperCase()),
    summary: route.summary,
    tags: [route.path.startsWith('/employer/') ? 'Employer' : 'Worker'],
    ...ACCESS[route.caller],
    parameters: [...parametersOf('path', route.params), ...parametersOf('query', route.query)],
    requestBody: requestBodyOf(route),
    responses: {
      '2XX': { description: 'Done.', content: { [route.produces ?? 'application/json']: { schema } } },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function toOpenApi(routes: Route[], publicUrl: string, shapes?: ReplyShapes): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operationOf(route, shapes);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Shiftlark',
      version: '1',
      description:
        'One record is returned bare. A list is { items, nextCursor }, continued with ?cursor=. Times are ISO 8601 with an offset, and money is a decimal string.',
    },
    servers: [{ url: publicUrl }],
    paths,
    components: { ...COMPONENTS, schemas: shapes?.named },
  };
}
