// Renders the real routes on a clean phone, signed in to a fresh company on the test server.
import { join } from 'node:path';
import { newCompany as newCompanyAt } from '@crm/testkit/company';
import type { CompanyDetails, Person } from '@crm/testkit/company';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { setOnline } from '@/api/connection';
import { queryClient } from '@/api/query-client';
import { saveServerAddress } from '@/api/server';
import { useQuestions } from '@/components/dialog';
import { toast } from '@/components/toast';
import { unsentCount } from '@/offline/outbox';
import { syncNow } from '@/offline/sync';
import { useWorkspace } from '@/offline/workspace';
import { writeRefreshToken } from '@/session/refresh-token';
import { useSession } from '@/session/session';
import { disk } from './fake-file-system';
import { network } from './network';

export const serverUrl = process.env.TEST_SERVER_URL ?? '';

/** Resolves to its owner, whose `api` goes straight to the server, past the network's switches. */
export const newCompany = (details?: CompanyDetails) => newCompanyAt(serverUrl, details);

async function launch(initialUrl: string) {
  const app = renderRouter(join(__dirname, '../src/app'), { initialUrl });
  jest.useRealTimers();
  await waitFor(() => {
    const { status } = useSession.getState();
    const isReady =
      status === 'signedIn' ? useWorkspace.getState().snapshot?.mirror.cursor : status !== 'loading';
    if (!isReady) throw new Error('The app has not started.');
  });
  return app;
}

/** Opens an address as a person, or signed out for null. Resolves once the first sync is done. */
export async function openApp(address: string, person: Person | null) {
  await saveServerAddress(serverUrl);
  if (person) await AsyncStorage.setItem('identity', JSON.stringify(await person.api.getIdentity()));
  else await AsyncStorage.removeItem('identity');
  await writeRefreshToken(person?.refreshToken);
  return launch(address);
}

/** Quits the app and opens it again, with whatever it had stored. */
export async function restartApp(address: string) {
  screen.unmount();
  queryClient.clear();
  return launch(address);
}

/** Waits until the server has all of the app's work, and the app has the server's. */
export async function synced() {
  await waitFor(() => expect(unsentCount()).toBe(0));
  await act(syncNow);
}

export const setConnected = (connected: boolean) => act(async () => network.setConnected(connected));

beforeEach(async () => {
  network.reset();
  setOnline(true);
  toast.hide();
  useQuestions.setState({ waiting: [] });
  disk.clear();
  await AsyncStorage.clear();
});

// The cache's timers would keep Jest running.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});
afterEach(() => queryClient.clear());
