import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import List from "lucide-react-native/icons/list";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { useColors, useTopicPalette } from "../../theme/useTheme";
import type { TopicSummary } from "../../usecases/topicSummaries";
import { CalendarTab } from "../calendar/CalendarTab";
import { IntervalTab } from "../intervals/IntervalTab";
import { StatsTab } from "../statistics/StatsTab";
import { TimelineTab } from "../timeline/TimelineTab";

const TAB_BAR_HEIGHT = 58;

const Tabs =
  createBottomTabNavigator<Record<"Timeline" | "Calendar" | "Interval" | "Stats", undefined>>();

function createTabOptions(label: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    // The library's own label appends an untranslated "tab, 1 of 4" on iOS.
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ color }) => <Icon icon={icon} color={color} />,
    tabBarLabel: ({ color, focused }) => (
      <AppText
        variant="tab"
        weight={focused ? "semibold" : "medium"}
        color={color}
        numberOfLines={1}
      >
        {label}
      </AppText>
    ),
  };
}

type TopicTabsProps = { summary: TopicSummary; highlightedRecordId: string | undefined };

export function TopicTabs({
  summary: { topic, lastRecord },
  highlightedRecordId,
}: TopicTabsProps): ReactElement {
  const { t } = useTranslation("topics");
  const { textSecondary } = useColors();
  const { solid } = useTopicPalette(topic.color);
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="none"
      safeAreaInsets={{ left: 0, right: 0 }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: solid,
        tabBarInactiveTintColor: textSecondary,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen name="Timeline" options={createTabOptions(t("detail.timeline"), List)}>
        {() => <TimelineTab topic={topic} highlightedRecordId={highlightedRecordId} />}
      </Tabs.Screen>
      <Tabs.Screen name="Calendar" options={createTabOptions(t("detail.calendar"), CalendarDays)}>
        {() => <CalendarTab topic={topic} />}
      </Tabs.Screen>
      <Tabs.Screen name="Interval" options={createTabOptions(t("detail.interval"), Timer)}>
        {() => <IntervalTab topic={topic} />}
      </Tabs.Screen>
      <Tabs.Screen name="Stats" options={createTabOptions(t("detail.stats"), ChartColumn)}>
        {() => <StatsTab topic={topic} lastLoggedAt={lastRecord?.loggedAt ?? null} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
