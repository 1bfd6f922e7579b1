import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { AuthIntro } from './AuthIntro';
import { SignInForm } from './SignInForm';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <View style={styles.content}>
        <AuthIntro title={t('auth.headline')} message={t('auth.tagline')} />
        <SignInForm />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'space-between' } });
