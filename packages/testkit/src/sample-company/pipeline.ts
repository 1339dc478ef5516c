// Leads and estimates at every stage short of a signature.
import { addEstimate } from '../builders';
import { addSentEstimate } from '../estimates';
import { addVisit } from '../visits';
import type { Office } from './office';

/** Resolves to the portal token of an estimate that waits for its signature. */
export async function fillPipeline({ server, team, at, addProspect, heaterFor, repairFor }: Office) {
  const { owner, sales } = team;
  await addProspect('Miles Thornton', { stage: 'lost', lostReason: 'Chose a cheaper quote' });
  await addProspect('Ada Fournier', { stage: 'contacted', nextFollowUpAt: at(2, '09:00') });
  const { id: leadId } = await addProspect('Noor Silva', { notes: 'Low pressure upstairs.' }, sales);
  const hour = { start: at(0, '14:00'), end: at(0, '15:00') };
  await addVisit(sales.api, { ...hour, leadId, kind: 'site_visit', memberIds: [sales.memberId] });

  await addEstimate(owner.api, await heaterFor('Priya Castell'));
  const kitchen = await repairFor('Jonas Weber', 'Kitchen sink', ['Pull-down', 'Garbage'], '3');
  await server.visitor.markPortalViewed({ params: (await addSentEstimate(owner.api, kitchen)).link });
  return (await addSentEstimate(sales.api, await heaterFor('Marcus Okafor', sales))).link.token;
}
