import { defineCollections, defineEndpoints } from '../endpoint';

export const endpoints = defineEndpoints({});

export const collections = defineCollections({});
