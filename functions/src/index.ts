import { createFunctions } from './createFunctions';
import { createHttpRateSource } from './rates/createHttpRateSource';
import { createCoreServices } from './shared/serverServices';
import { loadSpeechRecognizer } from './voice/createHttpSpeechRecognizer';

module.exports = createFunctions({
  ...createCoreServices(),
  rateSource: process.env.RATE_FEED_URL
    ? createHttpRateSource(process.env.RATE_FEED_URL)
    : undefined,
  speechRecognizer: loadSpeechRecognizer(process.env),
});
