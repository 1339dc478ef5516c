import { startTestServer } from '@crm/testkit/server';

const server = await startTestServer();
process.once('disconnect', () => void server.close().finally(() => process.exit()));
process.send?.(server.url);
