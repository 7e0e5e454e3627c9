import { createFunctions } from './createFunctions';
import { createProviders } from './providers/createProviders';

// Firebase deploys each property of the module's exports as one function.
module.exports = createFunctions(createProviders(process.env));
