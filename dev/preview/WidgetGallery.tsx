import { AppProviders } from "@meantime/mobile/src/app/AppProviders";
import { loadWidgetViews } from "@meantime/mobile/src/features/widgets/loadWidgetViews";
import { WidgetConfigurationScreen } from "@meantime/mobile/src/features/widgets/WidgetConfigurationScreen";
import { getWidgetIdentity, WIDGET_NAMES } from "@meantime/mobile/src/features/widgets/widgetNames";
import type { AppServices } from "@meantime/mobile/src/platform/appServices";
import {
  WIDGET_KINDS,
  type WidgetKind,
} from "@meantime/mobile/src/repositories/widgetConfigRepository";
import { useServices } from "@meantime/mobile/src/state/servicesContext";
import { saveWidgetConfig } from "@meantime/mobile/src/usecases/widgets/widgetConfigs";
import { useQuery } from "@tanstack/react-query";
import { type CSSProperties, type ReactElement, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { buildWidgetTree } from "react-native-android-widget/src/api/build-widget-tree";

import { WidgetTreeView } from "./WidgetTreeView";

type Slot = { kind: WidgetKind; width: number; height: number };

/** Each kind at its default size on a typical launcher, then at its smallest. */
const SLOTS: Slot[] = [
  { kind: "lastLog", width: 172, height: 172 },
  { kind: "lastLog", width: 124, height: 110 },
  { kind: "myLogs", width: 358, height: 100 },
  { kind: "weekly", width: 358, height: 196 },
  { kind: "myLogs", width: 240, height: 56 },
  { kind: "weekly", width: 240, height: 116 },
];

const HOME_SCREEN_STYLE: CSSProperties = {
  flex: 1,
  display: "flex",
  flexWrap: "wrap",
  alignContent: "start",
  gap: 14,
  padding: "56px 16px 24px",
  overflow: "auto",
  background: "linear-gradient(160deg, #a8a29e, #44403c)",
};

/** All slots of one kind show the same widget. */
function getWidgetInfo(kind: WidgetKind): { widgetName: string; widgetId: number } {
  return { widgetName: WIDGET_NAMES[kind], widgetId: WIDGET_KINDS.indexOf(kind) };
}

function WidgetSlot({ slot, onConfigure }: { slot: Slot; onConfigure(): void }): ReactElement {
  const { kind, width, height } = slot;
  const services = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const { data: views } = useQuery({
    queryKey: ["widgetViews", slot],
    queryFn: () => loadWidgetViews(services, { ...getWidgetInfo(kind), width, height }),
    structuralSharing: false,
  });
  return (
    <button
      type="button"
      data-widget={kind}
      onClick={onConfigure}
      style={{ all: "unset", width, height, cursor: "pointer" }}
    >
      {views && <WidgetTreeView tree={buildWidgetTree(views[systemScheme])} />}
    </button>
  );
}

function HomeScreen({ topicIds }: { topicIds: string | null }): ReactElement {
  const services = useServices();
  const [configuredKind, setConfiguredKind] = useState<WidgetKind | null>(null);

  useEffect(() => {
    if (!topicIds) return;
    for (const kind of WIDGET_KINDS) {
      const identity = getWidgetIdentity(getWidgetInfo(kind));
      void saveWidgetConfig(services, { ...identity, topicIds: topicIds.split(",") });
    }
  }, [services, topicIds]);

  if (configuredKind) {
    return (
      <WidgetConfigurationScreen
        widget={getWidgetIdentity(getWidgetInfo(configuredKind))}
        onClose={() => setConfiguredKind(null)}
      />
    );
  }
  return (
    <div dir="ltr" style={HOME_SCREEN_STYLE}>
      {SLOTS.map((slot) => (
        <WidgetSlot
          key={`${slot.kind}-${slot.width}`}
          slot={slot}
          onConfigure={() => setConfiguredKind(slot.kind)}
        />
      ))}
    </div>
  );
}

type WidgetGalleryProps = { services: AppServices; options: URLSearchParams };

/**
 * A stand-in for the launcher, where a click opens a widget's configuration screen.
 * `?widgets=water,coffee` configures every widget with those topic ids.
 */
export function WidgetGallery({ services, options }: WidgetGalleryProps): ReactElement {
  return (
    <AppProviders services={services}>
      <HomeScreen topicIds={options.get("widgets")} />
    </AppProviders>
  );
}
