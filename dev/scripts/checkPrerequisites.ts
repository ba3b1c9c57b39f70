import { exitWithError } from './lib/errors';
import { checkTestPrerequisites } from './lib/prerequisites';

checkTestPrerequisites().catch(exitWithError);
