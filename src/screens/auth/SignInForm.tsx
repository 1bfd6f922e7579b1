import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { hasErrorCode } from '../../domain/errors/AppError';
import {
  type Credentials,
  MIN_PASSWORD_LENGTH,
  signInSchema,
  signUpSchema,
} from '../../domain/users/credentials';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { translateError } from '../../i18n/translateError';
import { signInWithEmail, signInWithGoogle, signUpWithEmail } from '../../state/sessionActions';
import { SIZES } from '../../theme/metrics';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { PasswordResetSheet } from './PasswordResetSheet';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const [isSignUp, setIsSignUp] = useState(true);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const [method, setMethod] = useState<'email' | 'google'>('email');
  const { run, isRunning, error, clearError } = useAsyncAction();
  const { control, handleSubmit, setFocus, clearErrors } = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
  });
  const {
    field: { ref: emailRef, ...email },
    fieldState: emailState,
  } = useController({ control, name: 'email' });
  const {
    field: { ref: passwordRef, ...password },
    fieldState: passwordState,
  } = useController({ control, name: 'password' });

  const submitCredentials = handleSubmit((credentials) => {
    const authenticate = isSignUp ? signUpWithEmail : signInWithEmail;
    setMethod('email');
    return run(() => authenticate(credentials.email, credentials.password));
  });

  function submitGoogleSignIn(): Promise<void> {
    setMethod('google');
    return run(signInWithGoogle);
  }

  function toggleMode(): void {
    setIsSignUp(!isSignUp);
    clearErrors();
    clearError();
  }

  const passwordError = isSignUp
    ? t('auth.passwordTooShort', { length: MIN_PASSWORD_LENGTH })
    : t('auth.passwordRequired');
  const retryAction = {
    label: t('common.retry'),
    onPress: method === 'email' ? submitCredentials : submitGoogleSignIn,
  };

  return (
    <View style={styles.form}>
      <EmailField
        ref={emailRef}
        value={email.value}
        onChangeText={email.onChange}
        isInvalid={emailState.invalid}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        ref={passwordRef}
        value={password.value}
        onChangeText={password.onChange}
        error={passwordState.invalid ? passwordError : undefined}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={() => submitCredentials()}
      />
      {error && (
        <Banner
          tone="negative"
          message={translateError(error)}
          action={hasErrorCode(error, 'common/offline') ? retryAction : undefined}
        />
      )}
      <Button
        label={t(isSignUp ? 'auth.signUp' : 'auth.signIn')}
        isLoading={isRunning && method === 'email'}
        onPress={submitCredentials}
      />
      <Button
        variant="secondary"
        icon="logo-google"
        label={t('auth.continueWithGoogle')}
        isLoading={isRunning && method === 'google'}
        onPress={submitGoogleSignIn}
      />
      <View>
        {!isSignUp && (
          <Button
            variant="text"
            size="small"
            label={t('auth.forgotPassword')}
            onPress={() => setIsResetOpen(true)}
          />
        )}
        <Touchable onPress={toggleMode} style={styles.modeLink}>
          <Text color="textSecondary" align="center">
            {t(isSignUp ? 'auth.hasAccount' : 'auth.hasNoAccount')}{' '}
            <Text weight={600}>{t(isSignUp ? 'auth.signIn' : 'auth.signUp')}</Text>
          </Text>
        </Touchable>
      </View>
      <PasswordResetSheet
        isOpen={isResetOpen}
        initialEmail={email.value}
        onClose={() => setIsResetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10 },
  modeLink: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
