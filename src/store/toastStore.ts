import { create } from 'zustand';

import type { Tone } from '../theme/theme';

export const useToastStore = create<{ toast: { message: string; tone: Tone } | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Tone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
