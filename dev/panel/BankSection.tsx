import { useState, type ReactElement } from 'react';
import { Text, TextInput, View } from 'react-native';

import { BANK_COUNTRIES, type BankCountry } from '../../src/domain/banks/bankCountries';
import {
  createBankControls,
  DEFAULT_BANK_USERNAME,
  type CustomerStatus,
} from '../banks/bankControls';
import { BANK_CONTROL_URL } from '../stack/addresses';
import { PanelButton } from './PanelButton';
import { panelStyles } from './panelStyles';

const BANK_NAMES: Record<BankCountry, string> = { US: 'Harbor Bank', BR: 'Banco Ipê' };

function describeStatus({ isDown, activeConsentCount }: CustomerStatus): string {
  return `Done. The bank is ${isDown ? 'down' : 'up'}; active consents: ${activeConsentCount}. Sync to see the effect.`;
}

export function BankSection(): ReactElement {
  const [country, setCountry] = useState<BankCountry>('US');
  const [username, setUsername] = useState(DEFAULT_BANK_USERNAME);
  const [message, setMessage] = useState('Applies to the username typed on the consent page.');
  const controls = createBankControls(BANK_CONTROL_URL, country, username.trim());
  const actions: Record<string, () => Promise<CustomerStatus>> = {
    'Add a purchase': controls.addPurchase,
    'Expire consent': controls.expireConsents,
    'Take bank down': () => controls.update({ isDown: true }),
    'Bring bank up': () => controls.update({ isDown: false }),
  };

  return (
    <>
      <View style={panelStyles.row}>
        {BANK_COUNTRIES.map((code) => (
          <PanelButton
            key={code}
            label={BANK_NAMES[code]}
            isSelected={code === country}
            onPress={() => setCountry(code)}
          />
        ))}
      </View>
      <TextInput
        aria-label="Bank username"
        autoCapitalize="none"
        value={username}
        onChangeText={setUsername}
        style={panelStyles.input}
      />
      <View style={panelStyles.row}>
        {Object.entries(actions).map(([label, runAction]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => runAction().then(describeStatus, String).then(setMessage)}
          />
        ))}
      </View>
      <Text style={panelStyles.caption}>{message}</Text>
    </>
  );
}
