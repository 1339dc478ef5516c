import { company, companyForField, companyInput } from '@crm/domain/company/records';
import * as f from '@crm/domain/fields';
import { colleague, invite, inviteInput, member, memberInput } from '@crm/domain/people/members';
import * as z from 'zod';
import { defineCollections, defineEndpoints, done, pageQuery, pagesOf } from '../endpoint';

const companyShapes = { office: company, sales: company, field: companyForField };
const memberShapes = { office: member, sales: colleague, field: colleague };

export const collections = defineCollections({
  company: { permission: 'member', record: companyShapes },
  members: { permission: 'member', record: memberShapes },
});

export const endpoints = defineEndpoints({
  getCompany: {
    method: 'GET',
    path: '/company',
    summary: 'The company and its settings',
    access: 'member',
    output: companyShapes,
  },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    summary: 'Change settings; the currency and billing settings are the owner’s alone',
    access: 'settings',
    write: 'queued',
    body: companyInput,
    output: company,
  },
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: 'List the team',
    access: 'member',
    query: pageQuery,
    output: pagesOf(memberShapes),
  },
  updateMember: {
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Change a member; the role and `active` are the owner’s alone',
    access: 'team.costs',
    write: 'online',
    body: memberInput,
    output: member,
  },
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Invite someone by email',
    access: 'team.manage',
    write: 'online',
    body: inviteInput,
    output: z.object({ inviteToken: f.out.text, url: f.out.text, canEmail: z.boolean() }),
  },
  listInvites: {
    method: 'GET',
    path: '/invites',
    summary: 'List open invitations',
    access: 'team.manage',
    output: z.object({ items: z.array(invite) }),
  },
  deleteInvite: {
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Withdraw an invitation',
    access: 'team.manage',
    write: 'online',
    output: done,
  },
});
