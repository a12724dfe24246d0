import type { ReactElement } from "react";

import { useCloudBackupTrigger } from "../features/backup/useCloudBackupTrigger";
import type { AppServices } from "../platform/appServices";
import { AppProviders } from "./AppProviders";
import { RootNavigator } from "./RootNavigator";
import { useMinuteTick } from "./useMinuteTick";

function AppContent(): ReactElement {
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
