import { createFunctions } from './createFunctions';
import { createCoreServices } from './shared/serverServices';

module.exports = createFunctions({
  ...createCoreServices(),
});
