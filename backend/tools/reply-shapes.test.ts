import { expect, test } from 'vitest';
import { toOpenApi } from '../src/http/openapi';
import { routes } from '../src/routes';
import { readReplyShapes } from './reply-shapes';

test('an integrator finds the shape of every JSON reply of the employer’s routes in the OpenAPI document', () => {
  const document = JSON.parse(JSON.stringify(toOpenApi(routes, 'https://shifts.example', readReplyShapes())));
  const replyOf = (method: string, path: string) =>
    document.paths[path.replace(/:(\w+)/g, '{$1}')][method].responses['2XX'].content['application/json']
      .schema;

  const shapeless = routes
    .filter(
      ({ caller, produces, method, path }) => caller === 'employer' && !produces && !replyOf(method, path),
    )
    .map(({ path }) => path);
  expect(shapeless).toEqual(['/employer/people/:id/sign-out']);

  expect(replyOf('get', '/employer/people').properties.items.items).toEqual({
    $ref: '#/components/schemas/Person',
  });
  expect(replyOf('post', '/employer/imports/sites')).not.toEqual(
    replyOf('post', '/employer/imports/sites/layout'),
  );
  expect(document.components.schemas).toMatchObject({
    Person: {
      properties: {
        active: { type: 'boolean' },
        role: { enum: ['operative', 'supervisor'] },
        payrollId: { anyOf: [{ type: 'null' }, { type: 'string' }] },
      },
    },
    PayDocument: { properties: { periodStart: { format: 'date' }, issuedAt: { format: 'date-time' } } },
  });
});
