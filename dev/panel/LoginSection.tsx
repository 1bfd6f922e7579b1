import { useState, type ReactElement } from 'react';
import { Text, TextInput, View } from 'react-native';

import { getServices } from '../../src/state/serviceRegistry';
import { useDevStore } from '../app/devStore';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { PanelButton } from './PanelButton';
import { closeDevPanel } from './panelStore';
import { panelStyles } from './panelStyles';

export function LoginSection(): ReactElement {
  const googleEmail = useDevStore((settings) => settings.googleEmail);
  const [errorMessage, setErrorMessage] = useState<string>();

  function signIn(email: string): void {
    getServices()
      .auth.signInWithEmail(email, TEST_PASSWORD)
      .then(closeDevPanel, (error: unknown) => setErrorMessage(String(error)));
  }

  return (
    <>
      <View style={panelStyles.row}>
        {TEST_LOGINS.map(({ email }) => (
          <PanelButton key={email} label={email} onPress={() => signIn(email)} />
        ))}
      </View>
      <Text style={panelStyles.caption}>{errorMessage ?? `Password: ${TEST_PASSWORD}`}</Text>
      <Text style={panelStyles.caption}>Google sign-in returns this account:</Text>
      <TextInput
        aria-label="Google account"
        autoCapitalize="none"
        inputMode="email"
        value={googleEmail}
        onChangeText={(text) => useDevStore.setState({ googleEmail: text })}
        style={panelStyles.input}
      />
    </>
  );
}
