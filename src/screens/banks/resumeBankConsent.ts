import { showError } from '../../components/feedback/toast';
import { BANK_RETURN_LINK } from '../../domain/banks/bankCallables';
import { hasErrorCode } from '../../domain/errors/AppError';
import { completeBankAuthorization } from '../../state/banks/bankActions';
import { openRoute } from '../../state/navigationRef';
import { getServices } from '../../state/serviceRegistry';
import { continueAfterConsent } from './continueAfterConsent';

/** Finishes a consent whose return link launched the app, because the system had ended it meanwhile. */
export async function resumeBankConsent(): Promise<void> {
  try {
    const launchUrl = await getServices().browser.getLaunchUrl();
    if (!launchUrl?.startsWith(BANK_RETURN_LINK)) return;
    const { name, params } = continueAfterConsent(await completeBankAuthorization(launchUrl));
    openRoute(name, params);
  } catch (error) {
    // The system reports the same launch link again later, when its state is already consumed.
    if (!hasErrorCode(error, 'banks/authorization-expired')) showError(error);
  }
}
