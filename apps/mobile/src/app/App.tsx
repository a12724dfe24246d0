import { type ReactElement, useEffect } from "react";

import { useCloudBackupTrigger } from "../features/backup/useCloudBackupTrigger";
import type { AppServices } from "../platform/appServices";
import { useServices } from "../state/servicesContext";
import { updateWidgets } from "../usecases/dataChanges";
import { AppProviders } from "./AppProviders";
import { RootNavigator } from "./RootNavigator";
import { useMinuteTick } from "./useMinuteTick";

function AppContent(): ReactElement {
  const services = useServices();
  // A reload for a new time zone or layout direction changes what widgets must show.
  useEffect(() => void updateWidgets(services), [services]);
  useMinuteTick();
  useCloudBackupTrigger();
  return <RootNavigator />;
}

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <AppContent />
    </AppProviders>
  );
}
