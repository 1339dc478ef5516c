import NetInfo from '@react-native-community/netinfo';
import { api } from './client';
import { isOnline, setOnline } from './connection';
import { getServerAddress, useServerAddress } from './server';

const PROBE_MS = 5000;

/** Left alone, netinfo polls a third party's address. */
function pointAtOurServer(): void {
  NetInfo.configure({
    reachabilityUrl: `${getServerAddress()}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    reachabilityShouldRun: () => getServerAddress() !== '',
  });
}

/** The transport records the outcome, so a failure needs no handling here. */
function probe(): void {
  if (!isOnline() && getServerAddress() !== '') api.health().catch(() => undefined);
}

function listen(): () => void {
  pointAtOurServer();
  return NetInfo.addEventListener(({ isConnected }) => (isConnected === false ? setOnline(false) : probe()));
}

/** Keeps `useOnline` current until the returned function is called. */
export function watchNetwork(): () => void {
  let stopListening = listen();
  // Configuring netinfo drops its listeners.
  const stopFollowing = useServerAddress.subscribe(() => {
    stopListening();
    stopListening = listen();
  });
  const timer = setInterval(probe, PROBE_MS);
  return () => {
    clearInterval(timer);
    stopFollowing();
    stopListening();
  };
}
