import { createFunctions } from '../../functions/src/createFunctions';
import { createCoreServices } from '../../functions/src/shared/serverServices';
import { fixedRateSource } from './fixedRateSource';

module.exports = createFunctions({
  ...createCoreServices(),
  rateSource: fixedRateSource,
});
