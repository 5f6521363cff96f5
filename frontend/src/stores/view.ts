import type { Period } from '@evcek/core';
import { create } from 'zustand';

interface View {
  /** Privacy mode. */
  masked: boolean;
  /** The month on show. `null` follows the calendar. */
  period: Period | null;
}

/** What all screens look at together, for as long as the app runs. */
export const useView = create<View>(() => ({ masked: false, period: null }));
