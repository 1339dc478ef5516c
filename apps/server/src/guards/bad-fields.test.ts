// Each field of each body, given bad values in turn while the rest of the call stays valid.
import { endpoints } from '@crm/contract/table';
import { endpointNames, prepareCall } from '@crm/testkit/world/samples';
import { worldForSuite } from '@crm/testkit/world/vitest';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ask } from './testing/ask';
import { badValuesFor } from './testing/bad-values';
import { expectRefusal } from './testing/expect-refusal';
import { expectNoFaults } from './testing/faults';
import { fieldsOf, withValue } from './testing/fields';

const { server, world } = worldForSuite();
expectNoFaults();

// A template's content has an estimate's schema, and is stored without being read.
const isTriedElsewhere = (name, { path }) => name === 'putTemplate' && path.length > 3;

it.each(endpointNames.filter((name) => endpoints[name].body))('%s', async (name) => {
  let call = await prepareCall(world, name);
  const fields = fieldsOf(call, 'body').filter((field) => !isTriedElsewhere(name, field));
  expect(fields).not.toEqual([]);

  for (const [seed, field] of fields.entries()) {
    const generated = fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed, numRuns: 2 });
    for (const { value, isWrong } of [...badValuesFor(field), ...generated.map((value) => ({ value }))]) {
      const answer = await ask(server.url, withValue(call, field.path, value));
      expectRefusal(answer, `${field.path.join('.')} = ${JSON.stringify(value)}`, { orSuccess: !isWrong });
      if (answer.status === 200) call = await prepareCall(world, name);
    }
  }
});
