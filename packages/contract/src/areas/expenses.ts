import { defineCollections, defineEndpoints } from '../endpoint';

export const collections = defineCollections({});

export const endpoints = defineEndpoints({});
