import { useNavigation } from '@react-navigation/native';

import { showUpgradePrompt } from '../../components/feedback/showUpgradePrompt';
import { useUsage } from '../../hooks/useUsage';

/** Returns a function that opens the capture sheet, or the upgrade prompt when no capture is left. */
export function useOpenVoiceCapture(): () => void {
  const navigation = useNavigation();
  const { remainingCount } = useUsage('voice');

  return () => {
    if (remainingCount === 0) void showUpgradePrompt('voice');
    else navigation.navigate('VoiceCapture');
  };
}
