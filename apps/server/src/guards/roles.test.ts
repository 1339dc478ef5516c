// Every endpoint, for every role, on the member's own records, on colleagues' and on another company's.
import { PASSWORD } from '@crm/testkit/company';
import { markers } from '@crm/testkit/world/markers';
import { endpointNames, prepareCall } from '@crm/testkit/world/samples';
import { beforeAll, describe, expect, it } from 'vitest';
import { fieldsOf, nameOf, withValue } from './testing/fields';
import { leaksIn } from './testing/secrets';
import { whoMay } from './testing/who-may';
import { staffRoles, UNKNOWN, worldsForSuite } from './testing/worlds';

const { server, worlds, attempt, attemptInVain } = worldsForSuite();
const namesFor = (isMatch) => endpointNames.filter((name) => isMatch(whoMay[name]?.who));
const namesARecord = ({ params, body }) => /[\da-f]{8}-[\da-f]{4}/.test(JSON.stringify([params, body]));

const outsiders = {};
const firstCursors = {};

async function syncAll(role, cursor?) {
  const call = await prepareCall(worlds.own, 'sync', role);
  const text = await attempt({
    label: role,
    reader: role,
    call: { ...call, query: { cursor } },
    statuses: [200],
  });
  const page = JSON.parse(text);
  return page.hasMore ? [page, ...(await syncAll(role, page.cursor))] : [page];
}

beforeAll(async () => {
  const { owner, job } = worlds.own;
  const dismissed = await owner.hire('owner');
  await owner.api.updateMember({ params: { id: dismissed.memberId }, body: { active: false } });
  const body = { name: 'Lee Tran', email: 'lee@example.com', password: PASSWORD };
  Object.assign(outsiders, {
    'signed out': [undefined, 401],
    'a portal link as the token': [job.token, 401],
    'a refresh token as the token': [owner.refreshToken, 401],
    'a deactivated owner': [dismissed.token, 401],
    'a user with no company': [(await server.visitor.signUp({ body })).token, 403],
  });
  for (const role of staffRoles) firstCursors[role] = (await worlds.own[role].api.sync()).cursor;
});

it('has a rule for every endpoint', () => {
  expect(Object.keys(whoMay).sort()).toEqual([...endpointNames].sort());
});

it('would notice each marker: the owner is shown them all', async () => {
  const text = JSON.stringify(await syncAll('owner'));
  expect(Object.values(markers).filter((marker) => !text.includes(marker))).toEqual([]);
  expect(leaksIn(text, 'field', worlds)).toEqual(
    expect.arrayContaining([markers.price, worlds.own.job.token]),
  );
});

/** The member's call, on the records of one of the worlds. */
async function staffAttempt(name, role, where) {
  const { who, skipsWhatIsForeign } = whoMay[name];
  const call = { ...(await prepareCall(worlds[where], name, role)), token: worlds.own[role].token };
  const isInReach = where === 'own' || (where === 'unassigned' && who[role] === 'all');
  // Ids are per company, so a PUT with another company's would create, which the role may not be allowed.
  const refusals = where === 'otherCompany' && call.endpoint.method === 'PUT' ? [...UNKNOWN, 403] : UNKNOWN;
  const statuses = who[role] === 'none' ? [403] : isInReach || skipsWhatIsForeign ? [200] : refusals;
  return { label: `${role}, ${where}`, reader: role, call, statuses };
}

/** The same list again: whole, since the start, and narrowed by each filter to records out of reach. */
function listings(plain) {
  const { call, label } = plain;
  const filters = fieldsOf(call, 'query').flatMap((field) => {
    const name = nameOf(field);
    if (name === 'since') return [{ since: 0 }];
    if (name === 'limit') return [{}];
    return [worlds.unassigned, worlds.otherCompany].flatMap(
      ({ job, client, openLead, field, sent, crewTag }) => {
        const value = {
          ...{ jobId: job.id, clientId: client.id, leadId: openLead.id, aboutId: sent.estimate.id },
          ...{ memberId: field.memberId, assigneeId: field.memberId, q: crewTag.slice(1) },
        }[name];
        return value ? [{ [name]: value }] : [];
      },
    );
  });
  return filters.map((filter) => ({
    ...plain,
    label: `${label}, ${JSON.stringify(filter)}`,
    call: withValue(call, ['query'], { limit: 500, ...filter }),
  }));
}

it.each(namesFor((who) => typeof who === 'object'))('%s', async (name) => {
  const sample = await prepareCall(worlds.own, name);
  const isAboutRecords = namesARecord(sample);
  const refused = Object.entries(outsiders).map(([label, [token, status]]) => ({
    label,
    reader: 'client',
    call: { ...sample, token },
    statuses: [status],
  }));

  for (const role of staffRoles) {
    for (const where of isAboutRecords ? Object.keys(worlds) : ['own']) {
      const each = await staffAttempt(name, role, where);
      if (!each.statuses.includes(200)) refused.push(each);
      else if (where === 'otherCompany') await attemptInVain([each], worlds.otherCompany.owner.companyId);
      else for (const call of [each, ...listings(each)]) await attempt(call);
    }
  }
  await attemptInVain(refused);
});

it.each(namesFor((who) => who === 'anyone' || who === 'any user'))('%s needs no role', async (name) => {
  const call = await prepareCall(worlds.own, name, 'field');
  if (whoMay[name].who === 'any user') {
    const signedOut = { ...call, token: undefined };
    await attemptInVain([{ label: 'signed out', reader: 'client', call: signedOut, statuses: [401] }]);
  }
  await attempt({ label: name, reader: name === 'createCompany' ? 'owner' : 'field', call, statuses: [200] });
});

it.each(namesFor((who) => who === 'link holder'))('%s takes its own link alone', async (name) => {
  const call = await prepareCall(worlds.own, name);
  const { own, unassigned, otherCompany } = worlds;
  const otherLinks = call.params.id
    ? [own.sent.link.token, unassigned.job.token, otherCompany.job.token]
    : [];
  await attemptInVain(
    [own.owner.token, ...otherLinks].map((token, index) => ({
      label: `other link ${index}`,
      reader: 'client',
      call: { ...withValue(call, ['params', 'token'], token), token: own.owner.token },
      // A change order that is not on the link's job reads as taken back.
      statuses: name === 'decideChangeOrder' ? [404, 409] : [404],
    })),
  );
  await attempt({ label: 'its own link', reader: 'client', call, statuses: [200] });
});

describe('after all of those calls', () => {
  it.each(staffRoles)(
    'the feed of the %s role holds nothing out of reach, whole or since its start',
    async (role) => {
      for (const cursor of [undefined, firstCursors[role]]) {
        const jobs = (await syncAll(role, cursor)).flatMap(({ changed }) => changed.jobs ?? []);
        expect(jobs.map(({ id }) => id)).toContain(worlds.own.job.id);
      }
    },
  );

  it.each(['sales', 'field'])('nor does a list of the %s role', async (role) => {
    const lists = endpointNames.filter((name) => name.startsWith('list') && name !== 'listRevisions');
    for (const name of lists) {
      const each = await staffAttempt(name, role, 'own');
      await attempt(withValue(each, ['call', 'query'], { limit: 500 }));
    }
  });
});
