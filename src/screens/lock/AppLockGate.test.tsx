import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../components/testing/renderWithProviders';
import { Text } from '../../components/Text';
import { useDeviceStore } from '../../state/deviceStore';
import { useDisplayPreferencesStore } from '../../state/displayPreferencesStore';
import { useSessionStore } from '../../state/sessionStore';
import { useAppLockStore } from '../../state/settings/appLock';
import { AppLockGate } from './AppLockGate';

const authenticate = jest.fn();
const hideContent = jest.fn(async () => undefined);

async function launchLockedApp(outcome) {
  authenticate.mockReset().mockResolvedValue(outcome);
  useAppLockStore.setState(useAppLockStore.getInitialState());
  useDeviceStore.setState({ isForeground: true });
  useSessionStore.setState({ status: 'ready' });
  renderWithProviders(
    <AppLockGate>
      <Text>Balance</Text>
    </AppLockGate>,
    {
      appSwitcher: { hideContent, showContent: async () => undefined },
      biometrics: { authenticate },
      clock: { getNowMs: () => 0, subscribe: () => () => undefined },
    },
  );
  await act(async () => useDisplayPreferencesStore.setState({ isAppLockEnabled: true }));
}

afterEach(() => act(async () => useDisplayPreferencesStore.setState({ isAppLockEnabled: false })));

test('the prompt opens by itself, and success shows the content', async () => {
  await launchLockedApp('success');

  expect(screen.getByText('Balance')).toBeVisible();
});

test('a locked app hides its content, from screen readers too', async () => {
  await launchLockedApp('cancelled');

  expect(screen.queryByText('Balance')).toBeNull();
});

test('Unlock prompts again after a cancellation', async () => {
  await launchLockedApp('cancelled');
  authenticate.mockResolvedValue('success');

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByText('Balance')).toBeVisible();
});

test('the prompt waits until the app is back in the foreground', async () => {
  await launchLockedApp('success');

  await act(async () => useDeviceStore.setState({ isForeground: false }));
  expect(authenticate).toHaveBeenCalledTimes(1);
  await act(async () => useDeviceStore.setState({ isForeground: true }));

  expect(authenticate).toHaveBeenCalledTimes(2);
});

test('the app switcher hides the content while the lock is on', async () => {
  await launchLockedApp('success');

  expect(hideContent).toHaveBeenCalled();
});
