import { signUpPolicy } from './accounts/sign-up';
import { readConfig, SetupError } from './config';
import { openDatabase } from './db/open';
import { startServer } from './server';

try {
  const config = readConfig(process.env);
  const database = await openDatabase(config);
  const server = await startServer({ config, database });
  console.log(`Contractor CRM is running at ${server.services.publicUrl()}`);
  if ((await signUpPolicy(server.services)).needsSetupCode)
    console.log(`Set-up code: ${server.services.setupCode}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => database.close()));
  }
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
