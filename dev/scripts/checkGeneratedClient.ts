import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

import config from '../../openapi-codegen.config.json';
import { exitWithError } from './lib/errors';

async function checkGeneratedClient(): Promise<void> {
  // Without `outputFile` the generator returns the source, and imports `apiFile` as given.
  const { outputFile, ...options } = config;
  const apiFile = `./${path.posix.relative(path.posix.dirname(outputFile), config.apiFile)}`;
  const expectedSource = await generateEndpoints({ ...options, apiFile });
  if ((await readFile(outputFile, 'utf8')) !== expectedSource) {
    throw new Error(`${outputFile} is out of date. Run \`npm run generate:api\`.`);
  }
}

checkGeneratedClient().catch(exitWithError);
