import { serveInWorker } from '../runtime/worker';
import { readPriceList } from './read-price-list';

await serveInWorker(readPriceList);
