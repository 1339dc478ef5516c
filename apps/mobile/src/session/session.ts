// Who is signed in on this device, and every way that changes.
import type { Identity, Session } from '@crm/contract/areas/accounts';
import { ApiError } from '@crm/contract/client';
import type { CallInput } from '@crm/contract/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { api, setCredentials } from '@/api/client';
import { useOnline } from '@/api/connection';
import { errorMessage, isTimeout, isUnreachable } from '@/api/errors';
import { watchNetwork } from '@/api/network';
import { queryClient } from '@/api/query-client';
import { getServerAddress, restoreServerAddress } from '@/api/server';
import type { Credentials } from '@/api/transport';
import { keepThumbnails } from '@/media/thumbnails';
import { prepareOfflineStart } from '@/offline/offline-start';
import { restorePreferences } from '@/offline/preferences';
import { syncNow } from '@/offline/sync';
import { leaveWorkspace, openWorkspace, useWorkspace } from '@/offline/workspace';
import { createCredentials, SESSION_ENDED } from './credentials';
import { isSignOutOwed, onSignOutElsewhere, setSignOutOwed } from './owed-sign-out';
import { cookieOnly, readRefreshToken, writeRefreshToken } from './refresh-token';

export { canChooseServer, useServerAddress } from '@/api/server';

export const CONNECT_TO_SIGN_IN = 'Connect to sign in';

const IDENTITY_KEY = 'identity';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'needsCompany' | 'signedIn';
  identity: Identity | null;
  /** Why the user is back at sign-in, when they did not sign out themselves. */
  notice: string | null;
}

const loading: SessionState = { status: 'loading', identity: null, notice: null };
export const useSession = create<SessionState>(() => loading);

let active: Credentials | null = null;
let leaving: Promise<void> = Promise.resolve();
let tellingServer: Promise<void> | undefined;

function activate(credentials: Credentials | null): void {
  active = credentials;
  setCredentials(credentials);
}

async function remember(identity: Identity): Promise<void> {
  useSession.setState({ status: identity.member ? 'signedIn' : 'needsCompany', identity, notice: null });
  // On a full disk the session still lasts until the app closes.
  await AsyncStorage.setItem(IDENTITY_KEY, JSON.stringify(identity)).catch(() => undefined);
}

async function enter(identity: Identity): Promise<void> {
  if (identity.member) {
    await openWorkspace(`${getServerAddress()}/${identity.member.id}`, (member) => {
      if (member.role !== useSession.getState().identity?.member?.role)
        void remember({ ...identity, member });
    });
    void syncNow();
    prepareOfflineStart();
  }
  await remember(identity);
}

async function begin(identity: Identity, token?: string): Promise<void> {
  const credentials: Credentials = createCredentials({
    userId: identity.userId,
    token,
    async refresh() {
      const session = await api.refresh({ body: { refreshToken: await readRefreshToken() } });
      if (active === credentials && session.refreshToken) await writeRefreshToken(session.refreshToken);
      return session;
    },
    onEnded: () => active === credentials && void leave(SESSION_ENDED),
  });
  activate(credentials);
  await enter(identity);
}

function leave(notice: string | null): Promise<void> {
  activate(null);
  useSession.setState({ status: 'signedOut', identity: null, notice });
  queryClient.clear();
  leaving = Promise.allSettled([
    leaveWorkspace(),
    writeRefreshToken(undefined),
    AsyncStorage.removeItem(IDENTITY_KEY),
  ]).then(() => undefined);
  return leaving;
}

/** Without a connection the server cannot be told, and the device forgets the session all the same. */
function tellServerOfSignOut(refreshToken?: string): Promise<void> {
  return (tellingServer ??= api
    .signOut({ body: { refreshToken } })
    .then(
      () => setSignOutOwed(false),
      () => undefined,
    )
    .finally(() => (tellingServer = undefined)));
}

function settleSignOut(): void {
  if (isSignOutOwed()) void tellServerOfSignOut();
}

async function open(request: () => Promise<Session>): Promise<void> {
  // A sign-out's late answer would clear the new session's cookie.
  await tellingServer;
  const session = await request().catch((error: unknown) => {
    const isOffline = isUnreachable(error) && !isTimeout(error);
    throw isOffline ? new ApiError(0, { code: 'unreachable', message: CONNECT_TO_SIGN_IN }) : error;
  });
  setSignOutOwed(false);
  await (active ? leave(null) : leaving);
  await writeRefreshToken(session.refreshToken);
  await begin(session.identity, session.token);
}

type Form<Name extends 'signIn' | 'signUp' | 'acceptInvite'> = Omit<CallInput<Name>['body'], 'cookieOnly'>;

export const signIn = (form: Form<'signIn'>) => open(() => api.signIn({ body: { ...form, cookieOnly } }));
export const signUp = (form: Form<'signUp'>) => open(() => api.signUp({ body: { ...form, cookieOnly } }));
export const acceptInvite = (form: Form<'acceptInvite'>) =>
  open(() => api.acceptInvite({ body: { ...form, cookieOnly } }));

export async function createCompany(body: CallInput<'createCompany'>['body']): Promise<void> {
  // An earlier try may have worked although its reply was lost.
  if (!(await api.getIdentity()).member) await api.createCompany({ body });
  await enter(await api.getIdentity());
}

/** Unsent work stays on the device for this member. `confirmSignOut` asks first when there is any. */
export async function signOut(): Promise<void> {
  const refreshToken = await readRefreshToken();
  setSignOutOwed(true);
  await Promise.all([tellServerOfSignOut(refreshToken), leave(null)]);
}

async function restore(): Promise<void> {
  if (isSignOutOwed()) {
    settleSignOut();
    return leave(null);
  }
  const saved = await AsyncStorage.getItem(IDENTITY_KEY);
  // A cookie alone signs nobody in: it may be left from a sign-out that never reached the server.
  if (saved) return begin(JSON.parse(saved) as Identity);
  useSession.setState({ status: 'signedOut' });
}

/** Restores the last session from the device, without waiting for the server. Returns how to stop. */
export function startSession(): () => void {
  let stopWatching: (() => void) | undefined;
  let isStopped = false;
  const stops = [
    keepThumbnails(),
    useOnline.subscribe((online) => online && settleSignOut()),
    onSignOutElsewhere(() => active && void leave(null)),
  ];
  Promise.all([restoreServerAddress(), restorePreferences()])
    .then(() => {
      if (isStopped) return undefined;
      stopWatching = watchNetwork();
      return restore();
    })
    .catch((error: unknown) => {
      activate(null);
      useSession.setState({ status: 'signedOut', notice: errorMessage(error) });
    });
  return () => {
    isStopped = true;
    stopWatching?.();
    for (const stop of stops) stop();
    useWorkspace.getState().workspace?.close();
    activate(null);
    useSession.setState(loading);
  };
}
