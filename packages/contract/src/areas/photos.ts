import * as f from '@crm/domain/fields';
import { photo, photoInput } from '@crm/domain/photos/records';
import * as z from 'zod';
import { defineCollections, defineEndpoints, done, pageOf, pageQuery } from '../endpoint';

export const collections = defineCollections({ photos: { permission: 'jobs.read', record: photo } });

export const endpoints = defineEndpoints({
  listPhotos: {
    method: 'GET',
    path: '/photos',
    summary: 'List job photos, newest first',
    access: 'jobs.read',
    query: pageQuery.extend({ jobId: f.id.optional() }),
    output: pageOf(photo),
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id',
    summary: 'Read a job photo',
    access: 'jobs.read',
    output: photo,
  },
  putPhoto: {
    method: 'PUT',
    path: '/photos/:id',
    summary:
      'Add an uploaded picture to a job, hidden from the client unless it says otherwise, or change it',
    access: 'photos.edit',
    write: 'queued',
    body: photoInput,
    output: photo,
  },
  deletePhoto: {
    method: 'DELETE',
    path: '/photos/:id',
    summary: 'Delete a job photo',
    access: 'photos.change',
    write: 'queued',
    output: done,
  },
  getPortalPhoto: {
    method: 'GET',
    path: '/portal/:token/photos/:id',
    summary: 'The picture of a job photo, for as long as it is visible to the client',
    access: 'portal',
    query: z.object({ size: z.enum(['full', 'medium', 'thumbnail']).optional() }),
    output: 'file',
  },
});
