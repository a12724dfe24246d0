import { MINUTE_MS } from "@meantime/domain";
import { useCallback, useEffect } from "react";

import { useServices } from "../state/servicesContext";
import { useForeground } from "../state/useForeground";
import { advanceClock } from "../usecases/advanceClock";

/** Advances the screens' clock at the start of each minute and on return to the foreground. */
export function useMinuteTick(): void {
  const services = useServices();
  const handleTick = useCallback((): void => {
    advanceClock(services).catch((error) => services.logError("advanceClock failed", error));
  }, [services]);

  useForeground(handleTick);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      const delayMs = MINUTE_MS - (services.clock.getTime() % MINUTE_MS);
      timer = setTimeout(() => {
        handleTick();
        scheduleTick();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [services, handleTick]);
}
