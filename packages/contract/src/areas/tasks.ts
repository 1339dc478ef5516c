import * as f from '@crm/domain/fields';
import { task, taskInput } from '@crm/domain/tasks/records';
import { defineCollections, defineEndpoints, done, pageOf, pageQuery } from '../endpoint';

export const collections = defineCollections({ tasks: { permission: 'jobs.read', record: task } });

const read = { method: 'GET', access: 'jobs.read' } as const;
const write = { path: '/tasks/:id', write: 'queued' } as const;

export const endpoints = defineEndpoints({
  listTasks: {
    ...read,
    path: '/tasks',
    summary: 'List tasks, oldest first',
    query: pageQuery.extend({ jobId: f.id.optional(), assigneeId: f.id.optional() }),
    output: pageOf(task),
  },
  getTask: { ...read, path: '/tasks/:id', summary: 'Read a task', output: task },
  putTask: {
    ...write,
    method: 'PUT',
    summary: 'Create or change a task; field workers change only `done`',
    access: 'tasks.tick',
    body: taskInput,
    output: task,
  },
  deleteTask: { ...write, method: 'DELETE', summary: 'Delete a task', access: 'tasks.edit', output: done },
});
