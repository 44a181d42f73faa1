import { randomUUID } from 'node:crypto';

import { OPERATION_IDS, OPERATION_ROUTES } from '@/dev/server/operations';

import { buildNewSite } from '../support/requestBodies';
import { openApiDocument } from './contractValidator';
import { expect, expectFieldError, expectRefusal, test } from './fixtures';

test('the route table equals the OpenAPI file', () => {
  const documented = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([method]) => method !== 'parameters' && path !== '/live')
      .map(([method, { operationId }]) => [operationId, { method, path }]),
  );

  expect(OPERATION_ROUTES).toEqual(Object.fromEntries(documented));
});

test('every route that is not public answers 401 to an unknown token', async ({ api }) => {
  const id = randomUUID();
  const path = {
    site_id: id,
    user_id: id,
    invitation_id: id,
    scaffold_id: id,
    defect_id: id,
    object_key: id,
  };
  for (const operationId of OPERATION_IDS) {
    const route = OPERATION_ROUTES[operationId];
    if (openApiDocument.paths[route.path]?.[route.method]?.security) continue;
    expect((await api.withToken('unknown').send(operationId, { path })).status, operationId).toBe(401);
  }
});

for (const operationId of ['getHealth', 'getReadiness'] as const) {
  test(`${operationId} answers without a token`, async ({ api }) => {
    expect((await api.send(operationId)).status).toBe(200);
  });
}

test('the sign-in page hands the code to the app', async ({ api }) => {
  expect(await api.call('getSignInPage', { query: { code: 'ABCD2345WXYZ' } })).toContain(
    'standfest://sign-in?code=ABCD2345WXYZ',
  );
});

test('the invitation page hands the code to the app', async ({ api }) => {
  expect(await api.call('getInvitationPage', { query: { code: 'ABCD2345WXYZ' } })).toContain(
    'standfest://invitation?code=ABCD2345WXYZ',
  );
});

test('a link page does not turn its code into markup', async ({ api }) => {
  expect(JSON.stringify((await api.send('getSignInPage', { query: { code: '"><b>' } })).data)).not.toContain(
    '<b>',
  );
});

test('an unknown field is refused', async ({ owner }) => {
  const body = { ...buildNewSite(), owner_id: randomUUID() };

  await expectRefusal(owner.api.send('createSite', { body }), 422, 'validation_failed');
});

test('a missing field is named', async ({ owner }) => {
  await expectFieldError(
    owner.api.send('createSite', { body: buildNewSite({ name: undefined }) }),
    'name',
    'required',
  );
});

test('a body over 256 KB is refused', async ({ owner }) => {
  const body = buildNewSite({ address: 'x'.repeat(300_000) });

  await expectRefusal(owner.api.send('createSite', { body }), 413, 'payload_too_large');
});
