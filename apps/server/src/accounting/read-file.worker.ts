import { serveInWorker } from '../runtime/worker';
import { readAccountingFile } from './read-file';

await serveInWorker(readAccountingFile);
