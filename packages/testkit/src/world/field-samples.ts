// Samples for visits, tasks, photos, documents, expenses and time.
import { newId } from '../builders';
import type { Person } from '../company';
import { addDocument, addExpense, addJobPhoto } from '../site';
import { addTimeEntry, clockIn, clockOut } from '../time';
import { addTask, addVisit } from '../visits';
import { aFreeHour } from './crew';
import { about, noInput } from './sample';
import type { Samples } from './sample';
import { addSmallPhoto } from './shop';

async function endShift({ api, memberId }: Person): Promise<void> {
  const { items } = await api.listTimeEntries({ query: { memberId } });
  for (const entry of items) if (entry.clockOut === null) await clockOut(api, entry);
}

export const fieldSamples = {
  listVisits: noInput,
  getVisit: ({ visit }) => about(visit),
  putVisit: ({ leadVisit: { id, leadId, start, end, memberIds } }) => ({
    params: { id },
    body: { leadId, start, end, memberIds },
  }),
  deleteVisit: async ({ sales, openLead }) => about(await addVisit(sales.api, { leadId: openLead.id })),

  listTasks: noInput,
  getTask: ({ task }) => about(task),
  putTask: ({ task: { id, jobId, text, assigneeId } }) => ({
    params: { id },
    body: { jobId, text, assigneeId, done: true },
  }),
  deleteTask: async ({ owner, job, crewTag }) =>
    about(await addTask(owner.api, { jobId: job.id, text: crewTag })),

  listPhotos: noInput,
  getPhoto: ({ hiddenPhoto }) => about(hiddenPhoto),
  putPhoto: async (world, holder) => ({
    params: { id: newId() },
    body: { jobId: world.job.id, key: await addSmallPhoto(world[holder]), phase: 'after' },
  }),
  deletePhoto: async (world, holder) =>
    about(await addJobPhoto(world[holder].api, world.job.id, { key: await addSmallPhoto(world[holder]) })),
  getPortalPhoto: ({ job, shownPhoto }) => ({ params: { token: job.token, id: shownPhoto.id } }),

  listDocuments: noInput,
  getDocument: ({ hiddenDocument }) => about(hiddenDocument),
  putDocument: ({ hiddenDocument: { id, jobId, key, name } }) => ({
    params: { id },
    body: { jobId, key, name },
  }),
  deleteDocument: async ({ owner, job, crewTag }) =>
    about(await addDocument(owner.api, job.id, { name: crewTag })),
  getPortalDocument: ({ job, shownDocument }) => ({ params: { token: job.token, id: shownDocument.id } }),

  listExpenses: noInput,
  getExpense: ({ work }, holder) => about(work[holder].expense),
  putExpense({ work }, holder) {
    const { id, jobId, amount, date, receiptKey } = work[holder].expense;
    return { params: { id }, body: { jobId, amount, date, receiptKey } };
  },
  deleteExpense: async (world, holder) =>
    about(await addExpense(world[holder].api, world.job.id, { vendor: world.crewTag })),

  listTimeEntries: noInput,
  async clockIn(world, holder) {
    await endShift(world[holder]);
    return { params: { id: newId() }, body: { jobId: world.job.id } };
  },
  async clockOut(world, holder) {
    await endShift(world[holder]);
    return { ...about(await clockIn(world[holder].api, { jobId: world.job.id })), body: {} };
  },
  putTimeEntry({ work, crewTag }, holder) {
    const { id, memberId, jobId } = work[holder].timeEntry;
    return { params: { id }, body: { memberId, jobId, editedNote: crewTag, ...aFreeHour() } };
  },
  removeTimeEntry: async (world, holder) => ({
    ...about(await addTimeEntry(world.owner.api, { memberId: world[holder].memberId, ...aFreeHour() })),
    body: { editedNote: 'Entered twice' },
  }),
} satisfies Partial<Samples>;
