import { router } from 'expo-router';

/** Returns to the estimate's editor, or puts it in this screen's place when it is not beneath. */
export const openEditor = (id: string): void =>
  router.dismissTo({ pathname: '/estimates/[id]', params: { id } });
