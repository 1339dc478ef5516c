import { expense, expenseForStaff, expenseInput } from '@crm/domain/expenses/records';
import * as f from '@crm/domain/fields';
import { defineCollections, defineEndpoints, done, pageQuery, pagesOf } from '../endpoint';

const shapes = { office: expense, sales: expenseForStaff, field: expenseForStaff };

export const collections = defineCollections({ expenses: { permission: 'expenses', record: shapes } });

const one = { path: '/expenses/:id', access: 'expenses' } as const;

export const endpoints = defineEndpoints({
  listExpenses: {
    method: 'GET',
    path: '/expenses',
    summary: 'List expenses, latest date first',
    access: 'expenses',
    query: pageQuery.extend({ jobId: f.id.optional() }),
    output: pagesOf(shapes),
  },
  getExpense: { ...one, method: 'GET', summary: 'Read an expense', output: shapes },
  putExpense: {
    ...one,
    method: 'PUT',
    summary: 'Log or change an expense; a new one needs its job and amount',
    write: 'queued',
    body: expenseInput,
    output: shapes,
  },
  deleteExpense: { ...one, method: 'DELETE', summary: 'Delete an expense', write: 'queued', output: done },
});
