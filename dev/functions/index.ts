import { createFunctions } from '../../functions/src/createFunctions';
import { createProviders } from '../../functions/src/providers/createProviders';
import { APP_ORIGIN } from '../emulatorConfig';

import { recordMessage } from './messageLog';
import { phrasebookTranslator } from './phrasebookTranslator';
import { sampleRateFeed } from './sampleRateFeed';

module.exports = createFunctions({
  mailer: { sendMail: recordMessage },
  sms: { sendSms: recordMessage },
  translator: createProviders(process.env).translator ?? phrasebookTranslator,
  rateFeed: sampleRateFeed,
  relyingParty: { id: 'localhost', origins: [APP_ORIGIN] },
});
