import { create } from "zustand";

/** The time that screens render with. It advances each minute, on foreground and on each write. */
export const useClockStore = create<{ now: number }>(() => ({ now: 0 }));

export function useNow(): number {
  return useClockStore((state) => state.now);
}
