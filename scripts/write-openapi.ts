import { writeFileSync } from 'node:fs';
import { openApiDocument } from '@crm/contract/openapi';
import manifest from '../package.json';

writeFileSync('docs/openapi.json', `${JSON.stringify(openApiDocument(manifest.version), null, 1)}\n`);
