import { defineEndpoints } from '../endpoint';

export const endpoints = defineEndpoints({});
