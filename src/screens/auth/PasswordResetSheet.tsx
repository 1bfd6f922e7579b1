import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { Sheet, type SheetVisibilityProps } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { AppError, hasErrorCode } from '../../domain/errors/AppError';
import { emailSchema } from '../../domain/users/credentials';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { translateError } from '../../i18n/translateError';
import { sendPasswordReset } from '../../state/sessionActions';
import { EmailField } from './EmailField';

interface PasswordResetProps {
  initialEmail: string;
  onClose: () => void;
}

export function PasswordResetSheet({
  isOpen,
  ...formProps
}: PasswordResetProps & SheetVisibilityProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet title={t('auth.reset.title')} isOpen={isOpen} onClose={formProps.onClose}>
      <PasswordResetForm {...formProps} />
    </Sheet>
  );
}

function PasswordResetForm({ initialEmail, onClose }: PasswordResetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [email, setEmail] = useState(initialEmail);
  const [recipient, setRecipient] = useState<string>();
  const { run, isRunning, error } = useAsyncAction();
  const isEmailInvalid = hasErrorCode(error, 'auth/invalid-email');

  async function sendLink(): Promise<void> {
    const { data: address } = emailSchema.safeParse(email);
    if (!address) throw new AppError('auth/invalid-email');
    await sendPasswordReset(address, language).catch((cause: unknown) => {
      // An unknown address gets the same answer as a known one, which does not reveal who has an account.
      if (!hasErrorCode(cause, 'auth/invalid-credentials')) throw cause;
    });
    setRecipient(address);
  }

  if (recipient) {
    return (
      <>
        <Banner tone="positive" message={t('auth.reset.sent', { email: recipient })} />
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Text color="textSecondary">{t('auth.reset.message')}</Text>
      <EmailField
        value={email}
        onChangeText={setEmail}
        isInvalid={isEmailInvalid}
        returnKeyType="send"
        onSubmitEditing={() => run(sendLink)}
      />
      {error && !isEmailInvalid && <Banner tone="negative" message={translateError(error)} />}
      <Button label={t('auth.reset.send')} isLoading={isRunning} onPress={() => run(sendLink)} />
    </>
  );
}
