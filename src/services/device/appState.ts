import { AppState } from 'react-native';

export interface AppStateMonitor {
  /**
   * Calls `listener` when the app enters or leaves the background. Returns the unsubscribe function.
   * The iOS `inactive` state, which a permission or Face ID prompt causes, is not reported.
   */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export const phoneAppState: AppStateMonitor = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state === 'active';
      if (state === 'inactive' || isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
