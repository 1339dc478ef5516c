// Some tests start the built server, which must not be older than its source.
export { buildServerIfStale as setup } from './build';
