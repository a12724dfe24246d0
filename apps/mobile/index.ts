import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "./src/app/App";
import { createDeviceServices } from "./src/app/deviceServices";
import { registerCloudBackupTask } from "./src/features/backup/registerCloudBackupTask";
import { registerWidgets } from "./src/features/widgets/registerWidgets";
import { reloadOnTimeZoneChange } from "./src/platform/expoDevice";

// The interface, the widgets and the background task share these, and so one SQLite connection.
const services = createDeviceServices();

void preventAutoHideAsync();
reloadOnTimeZoneChange(services);
registerCloudBackupTask(services);
registerWidgets(services);
registerRootComponent(() => createElement(App, { services }));
