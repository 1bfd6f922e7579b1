import { create } from 'zustand';

export const usePanelStore = create(() => ({ isOpen: false }));

export function openDevPanel(): void {
  usePanelStore.setState({ isOpen: true });
}

export function closeDevPanel(): void {
  usePanelStore.setState({ isOpen: false });
}
