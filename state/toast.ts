import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export const useToastState = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastState.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastState.setState({ toast: null });
}
