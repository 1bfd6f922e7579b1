import { createFunctions } from '../../functions/src/createFunctions';
import { createCoreServices } from '../../functions/src/shared/serverServices';

module.exports = createFunctions({
  ...createCoreServices(),
});
