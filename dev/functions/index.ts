import { createFunctions } from '../../functions/src/createFunctions';
import { createCoreServices } from '../../functions/src/shared/serverServices';
import { loadSpeechRecognizer } from '../../functions/src/voice/createHttpSpeechRecognizer';
import { createScriptedRecognizer } from '../speech/createScriptedRecognizer';
import { fixedRateSource } from './fixedRateSource';

module.exports = createFunctions({
  ...createCoreServices(),
  rateSource: fixedRateSource,
  speechRecognizer: createScriptedRecognizer(loadSpeechRecognizer(process.env)),
});
