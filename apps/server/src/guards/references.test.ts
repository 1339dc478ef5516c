// Every id and media key inside a body, pointed in turn at a record that is out of the caller's reach.
import { endpoints } from '@crm/contract/table';
import { newId } from '@crm/testkit/builders';
import { endpointNames, prepareCall } from '@crm/testkit/world/samples';
import { expect, it } from 'vitest';
import * as z from 'zod';
import { fieldsOf, nameOf, withValue } from './testing/fields';
import { whoMay } from './testing/who-may';
import { staffRoles, UNKNOWN, worldsForSuite } from './testing/worlds';

const { worlds, attemptInVain } = worldsForSuite();

const crewIds = ({ job, openLead, estimatePhotoKey, hiddenPhoto, work }) => ({
  jobId: job.id,
  leadId: openLead.id,
  key: hiddenPhoto.key,
  photoKeys: estimatePhotoKey,
  receiptKey: work.field.expense.receiptKey,
});

const companyIds = (world) => ({
  ...crewIds(world),
  clientId: world.client.id,
  addOnIds: world.addOn.id,
  parts: world.item.id,
  logoKey: world.logoKey,
  photoKey: world.itemPhotoKey,
  ...Object.fromEntries(
    ['memberId', 'memberIds', 'ownerMemberId', 'assigneeId', 'assignedMemberIds'].map((name) => [
      name,
      world.sales.memberId,
    ]),
  ),
  optionId: world.draft.options[0].id,
});

/** Ids that the caller makes up, or that a line keeps as a note of its origin. The server never follows them. */
const NEVER_FOLLOWED = ['id', 'recommendedOptionId', 'pricebookItemId', 'setId', 'groupId', 'measureId'];

const kindOf = (field) => (field.path.includes('parts') ? 'parts' : nameOf(field));
const idFields = (call) =>
  fieldsOf(call, 'body').filter((field) => field.format === 'uuid' || /(Id|Key)$/.test(nameOf(field)));

const refersToRecords = ({ body }) =>
  body && /(Ids?|[Kk]eys?|parts)":/.test(JSON.stringify(z.toJSONSchema(body, { io: 'input' })));

const names = endpointNames.filter((name) => {
  const { who, skipsWhatIsForeign } = whoMay[name];
  return typeof who === 'object' && !skipsWhatIsForeign && refersToRecords(endpoints[name]);
});

it.each(names)('%s', async (name) => {
  const attempts = [];
  for (const role of staffRoles.filter((role) => whoMay[name].who[role] !== 'none')) {
    const sample = await prepareCall(worlds.own, name, role);
    const creates = sample.endpoint.method === 'PUT' ? [withValue(sample, ['params', 'id'], newId())] : [];
    const foreign = { 'other company': companyIds(worlds.otherCompany) };
    if (role === 'sales' || role === 'field') foreign.unassigned = crewIds(worlds.unassigned);

    for (const field of idFields(sample).filter((field) => !NEVER_FOLLOWED.includes(kindOf(field)))) {
      expect(foreign['other company'], `Say what ${field.path.join('.')} refers to`).toHaveProperty(
        kindOf(field),
      );
      for (const [where, ids] of Object.entries(foreign).filter(([, ids]) => ids[kindOf(field)])) {
        for (const call of [sample, ...creates]) {
          attempts.push({
            label: `${role}, ${where}, ${field.path.join('.')}${call === sample ? '' : ', on a new record'}`,
            reader: role,
            call: withValue(call, field.path, ids[kindOf(field)]),
            statuses: [...UNKNOWN, 403, 409],
          });
        }
      }
    }
  }
  expect(attempts).not.toEqual([]);
  await attemptInVain(attempts);
});
