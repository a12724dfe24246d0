import type { Clock } from "@meantime/mobile/src/platform/appServices";

export type FakeClock = Clock & {
  setTime(time: number): void;
  advanceTime(durationMs: number): void;
};

/** A clock that moves only when told to. */
export function createFakeClock(initialTime: number): FakeClock {
  let currentTime = initialTime;
  return {
    getTime: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
    advanceTime(durationMs) {
      currentTime += durationMs;
    },
  };
}
