import { readFile } from 'node:fs/promises';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

import config from '../../openapi-codegen.config.json';
import { exitWithError } from './lib/errors';

async function checkGeneratedClient(): Promise<void> {
  const { outputFile, ...options } = config;
  const expectedSource = await generateEndpoints(options);
  if ((await readFile(outputFile, 'utf8')) !== expectedSource) {
    throw new Error(`${outputFile} is out of date. Run \`npm run generate:api\`.`);
  }
}

checkGeneratedClient().catch(exitWithError);
