import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { hasErrorCode, toAppError } from '../../domain/errors/AppError';
import { i18n } from '../../i18n/i18n';
import { translateError } from '../../i18n/translateError';
import { getServices } from '../../state/serviceRegistry';
import type { Action } from '../Button';
import { isPlanLimitName, showUpgradePrompt } from './showUpgradePrompt';

export interface Toast {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: Action;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showUndoToast(message: string, undo: () => unknown): void {
  function handlePress(): void {
    Promise.resolve().then(undo).catch(showError);
  }
  showToast(message, { action: { label: i18n.t('common.undo'), onPress: handlePress } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Shows the upgrade prompt for a plan limit, and a toast for any other error. */
export function showError(error: unknown): void {
  const appError = toAppError(error);
  const { limit } = appError.details;

  if (hasErrorCode(appError, 'common/plan-limit') && isPlanLimitName(limit)) {
    void showUpgradePrompt(limit);
    return;
  }
  if (hasErrorCode(appError, 'common/unknown')) getServices().logger.logError(error);
  showToast(translateError(appError), { tone: 'error' });
}
