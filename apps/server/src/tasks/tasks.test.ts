import { newId } from '@crm/testkit/builders';
import { addSignedJob } from '@crm/testkit/jobs';
import { addTask } from '@crm/testkit/visits';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();
const change = (api, task, body) => api.putTask({ params: { id: task.id }, body });

async function companyWithJob() {
  const owner = await server.newCompany();
  const job = await addSignedJob(owner.api);
  return { owner, job, jobId: job.id };
}

it('assigns the job with the task, and lets a field worker tick it and no more', async () => {
  const { owner, job, jobId } = await companyWithJob();
  const [worker, other] = [await owner.hire('field'), await owner.hire('field')];
  const task = await addTask(owner.api, { jobId, assigneeId: worker.memberId });
  expect((await job.read()).assignedMemberIds).toEqual([worker.memberId]);

  expect(await change(worker.api, task, { done: true })).toMatchObject({ done: true, text: task.text });
  for (const refused of [
    () => change(worker.api, task, { text: 'Go home' }),
    () => change(worker.api, task, { assigneeId: null }),
    () => addTask(worker.api, { jobId }),
    () => worker.api.deleteTask({ params: task }),
  ]) {
    await expect(refused()).rejects.toMatchObject({ status: 403 });
  }
  expect((await other.api.listTasks()).items).toEqual([]);
  await expect(change(other.api, task, { done: false })).rejects.toMatchObject({ status: 404 });
});

it('lets sales hand a task to the job’s crew, but bring nobody onto the job', async () => {
  const { owner, job, jobId } = await companyWithJob();
  const [sales, crew, outsider] = [
    await owner.hire('sales'),
    await owner.hire('field'),
    await owner.hire('field'),
  ];
  await expect(addTask(sales.api, { jobId })).rejects.toMatchObject({ status: 404 });
  await job.update({ assignedMemberIds: [sales.memberId, crew.memberId] });
  const task = await addTask(sales.api, { jobId, assigneeId: crew.memberId });
  await expect(change(sales.api, task, { assigneeId: outsider.memberId })).rejects.toMatchObject({
    status: 403,
  });
  expect(await change(sales.api, task, { assigneeId: null })).toMatchObject({ assigneeId: null });
});

it('refuses a task without words or a job, and a tick on a deleted one', async () => {
  const { owner, jobId } = await companyWithJob();
  const { api } = owner;
  const fresh = (body) => change(api, { id: newId() }, body);
  await expect(fresh({ jobId, text: '  ' })).rejects.toMatchObject({ field: 'text' });
  await expect(fresh({ jobId })).rejects.toMatchObject({ field: 'text' });
  await expect(fresh({ text: 'Sweep' })).rejects.toMatchObject({ field: 'jobId' });
  await expect(addTask(api, { jobId, assigneeId: newId() })).rejects.toMatchObject({ field: 'assigneeId' });

  const task = await addTask(api, { jobId });
  await expect(change(api, task, { jobId: newId() })).rejects.toMatchObject({ field: 'jobId' });
  await api.deleteTask({ params: task });
  await expect(change(api, task, { done: true })).rejects.toThrow('That task has been deleted');
});
