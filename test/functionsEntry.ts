import { createFunctions } from '../functions/src/createFunctions';
import { TEST_DEPENDENCIES } from './support/server/testDependencies';

module.exports = createFunctions(TEST_DEPENDENCIES);
