import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { i18n } from '../../i18n/i18n';
import type { ButtonVariant } from '../Button';
import type { IconName } from '../Icon';

interface DialogContent {
  title: string;
  message?: string;
  icon?: IconName;
  cancelLabel?: string;
}

interface ChoiceDialog<Value> extends DialogContent {
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
}

interface Confirmation extends DialogContent {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface OpenDialog extends ChoiceDialog<string> {
  /** `choiceIndex` is undefined on cancellation. */
  close: (choiceIndex?: number) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves with the chosen value, or null on cancellation. An open dialog is cancelled first. */
export function askChoice<const Value extends string>(
  content: ChoiceDialog<Value>,
): Promise<Value | null> {
  useDialogStore.getState().dialog?.close();
  Keyboard.dismiss();

  return new Promise((resolve) => {
    function close(choiceIndex = -1): void {
      useDialogStore.setState({ dialog: null });
      resolve(content.choices[choiceIndex]?.value ?? null);
    }
    useDialogStore.setState({ dialog: { ...content, close } });
  });
}

export async function confirmAction({
  confirmLabel,
  isDestructive,
  ...content
}: Confirmation): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';
  const choice = await askChoice({
    ...content,
    choices: [{ value: 'confirm', label: confirmLabel, variant }],
  });
  return choice !== null;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}
