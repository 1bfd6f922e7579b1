import { createAlertPushSender } from './alerts/createAlertPushSender';
import { loadLanguageModel } from './assistant/model/createHttpLanguageModel';
import { createBankGateway } from './banks/bankServices';
import { createBillingGateway } from './billing/createBillingGateway';
import { createFunctions } from './createFunctions';
import { createHttpRateSource } from './rates/createHttpRateSource';
import { createCoreServices } from './core/serverServices';
import { loadSpeechRecognizer } from './voice/createHttpSpeechRecognizer';

const coreServices = createCoreServices();

module.exports = createFunctions({
  ...coreServices,
  pushSender: createAlertPushSender(coreServices),
  banks: createBankGateway(),
  billing: createBillingGateway(process.env),
  rateSource: process.env.RATE_FEED_URL
    ? createHttpRateSource(process.env.RATE_FEED_URL)
    : undefined,
  languageModel: loadLanguageModel(process.env),
  speechRecognizer: loadSpeechRecognizer(process.env),
});
