import { createAlertPushSender } from '../../functions/src/alerts/createAlertPushSender';
import { loadLanguageModel } from '../../functions/src/assistant/model/createHttpLanguageModel';
import { createFunctions } from '../../functions/src/createFunctions';
import { createCoreServices } from '../../functions/src/core/serverServices';
import { loadSpeechRecognizer } from '../../functions/src/voice/createHttpSpeechRecognizer';
import { createLocalBankGateway } from '../banks/createLocalBankGateway';
import { localBillingGateway } from '../billing/localBillingGateway';
import { createScriptedRecognizer } from '../speech/createScriptedRecognizer';
import { BANK_CONTROL_URL } from '../stack/addresses';
import { createRecordingPushSender } from './createRecordingPushSender';
import { fixedRateSource } from './fixedRateSource';

const coreServices = createCoreServices();

module.exports = createFunctions({
  ...coreServices,
  pushSender: createRecordingPushSender(createAlertPushSender(coreServices)),
  banks: createLocalBankGateway(BANK_CONTROL_URL),
  billing: localBillingGateway,
  rateSource: fixedRateSource,
  languageModel: loadLanguageModel(process.env),
  speechRecognizer: createScriptedRecognizer(loadSpeechRecognizer(process.env)),
});
