import { create } from 'zustand';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useSnackbar = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

export function showSnackbar(message: SnackbarMessage): void {
  useSnackbar.setState({ message });
}

export function hideSnackbar(): void {
  useSnackbar.setState({ message: null });
}
