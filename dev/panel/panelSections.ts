import type { ComponentType } from 'react';

import { AppLockSection } from './AppLockSection';
import { BankSection } from './BankSection';
import { ClockSection } from './ClockSection';
import { LoginSection } from './LoginSection';
import { NetworkSection } from './NetworkSection';
import { NotificationSection } from './NotificationSection';
import { VoiceSection } from './VoiceSection';

export const PANEL_SECTIONS: { title: string; Section: ComponentType }[] = [
  { title: 'Test logins', Section: LoginSection },
  { title: 'Clock', Section: ClockSection },
  { title: 'Network', Section: NetworkSection },
  { title: 'Notifications', Section: NotificationSection },
  { title: 'Voice', Section: VoiceSection },
  { title: 'App lock', Section: AppLockSection },
  { title: 'Local banks', Section: BankSection },
];
