import { createPhoneServices } from '../../src/services/createPhoneServices';
import type { GoogleSignIn } from '../../src/services/device/googleSignIn';
import type { Services } from '../../src/services/services';
import { addSpeechScript } from '../speech/addSpeechScript';
import { addAirplaneMode, blockFetchInAirplaneMode } from './airplaneMode';
import { createBrowserStandIns } from './browser/createBrowserStandIns';
import { connectToEmulators } from './connectToEmulators';
import { devClock } from './devClock';
import { IS_BROWSER, useDevStore } from './devStore';

/** The Auth emulator accepts a JSON object of claims in place of a signed ID token. */
const emulatedGoogleSignIn: GoogleSignIn = {
  async getIdToken() {
    const email = useDevStore.getState().googleEmail;
    return JSON.stringify({ sub: email, email, email_verified: true });
  },
};

export function createDevServices(): Services {
  blockFetchInAirplaneMode();
  const deviceServices = { ...createPhoneServices(), ...(IS_BROWSER && createBrowserStandIns()) };

  return {
    ...deviceServices,
    ...connectToEmulators(),
    clock: devClock,
    connectivity: addAirplaneMode(deviceServices.connectivity),
    googleSignIn: emulatedGoogleSignIn,
    microphone: addSpeechScript(deviceServices.microphone),
  };
}
