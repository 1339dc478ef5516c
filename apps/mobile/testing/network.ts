// The phone's side of the connection, with switches.
import NetInfo from '@react-native-community/netinfo';
import axios, { AxiosError } from 'axios';
import type { InternalAxiosRequestConfig } from 'axios';

/** A function holds the request back until it resolves, and may report the upload's progress meanwhile. */
type Hold = (report: (fraction: number) => void) => Promise<unknown>;
type Fault = 'timeout' | 'lostReply' | Hold | { status: number; code?: string; message?: string };

const http = axios.getAdapter('http');
let isConnected = true;
let faults: { pattern: RegExp; fault: Fault }[] = [];

async function send(config: InternalAxiosRequestConfig) {
  if (!isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  const found = faults.find(({ pattern }) => pattern.test(`${config.method?.toUpperCase()} ${config.url}`));
  faults = faults.filter((other) => other !== found);
  const fault = found?.fault;
  if (typeof fault === 'object') {
    const { status, code = 'fault', message = 'The server failed' } = fault;
    return { status, statusText: '', headers: {}, config, data: { code, message } };
  }
  if (typeof fault === 'function')
    await fault((progress) => config.onUploadProgress?.({ progress } as never));
  if (fault === 'timeout') throw new AxiosError('timeout', AxiosError.ECONNABORTED);
  const response = await http({ ...config, proxy: false });
  if (fault === 'lostReply') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  return response;
}

axios.defaults.adapter = send;

export const network = {
  setConnected(connected: boolean) {
    isConnected = connected;
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
    listener?.({ isConnected } as never);
  },
  /** Fails the next request that matches, such as /^PUT \/api\/leads/. */
  failNext(pattern: RegExp, fault: Fault) {
    faults.push({ pattern, fault });
  },
  reset() {
    isConnected = true;
    faults = [];
  },
};
