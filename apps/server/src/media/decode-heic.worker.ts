import decode from 'heic-decode';
import { serveInWorker } from '../runtime/worker';

await serveInWorker((buffer: Uint8Array) => decode({ buffer }));
