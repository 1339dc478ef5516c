// The OpenAPI description is valid, and true to what the server takes and returns.
import { openApiDocument } from '@crm/contract/openapi';
import { endpointNames, prepareCall, sendCall } from '@crm/testkit/world/samples';
import { worldForSuite } from '@crm/testkit/world/vitest';
import { Validator } from '@seriousme/openapi-schema-validator';
import { Ajv2020 } from 'ajv/dist/2020';
import { expect, it } from 'vitest';

const { world } = worldForSuite();

const document = JSON.parse(JSON.stringify(openApiDocument('1.0.0')));
const operations = Object.values(document.paths).flatMap(Object.values);
const ajv = new Ajv2020({ strict: false, validateFormats: false });

function expectToFit(value, { content }) {
  const { schema } = content['application/json'];
  const fits = ajv.compile({ ...schema, components: document.components });
  fits(JSON.parse(JSON.stringify(value)));
  expect(fits.errors).toBeNull();
}

it('is valid OpenAPI 3.1', async () => {
  expect(await new Validator().validate(structuredClone(document))).toEqual({ valid: true });
});

it('leaves no field without a type', () => {
  expect(JSON.stringify(document).match(/"\w+":\{\}/g)).toBeNull();
});

it.each(endpointNames)('describes %s as it is', async (name) => {
  const { requestBody, responses } = operations.find(({ operationId }) => operationId === name);
  const call = await prepareCall(world, name);
  if (call.endpoint.body) expectToFit(call.body, requestBody);

  const answer = await sendCall(world, call);
  if (answer instanceof ArrayBuffer) expect(responses[200].content).toHaveProperty(['*/*']);
  else expectToFit(answer, responses[200]);
});
