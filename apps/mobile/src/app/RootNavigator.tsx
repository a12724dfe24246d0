import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type RouteProp,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useState } from "react";

import { DoubleTapBlocker } from "../components/DoubleTapBlocker";
import { BackupScreen } from "../features/backup/BackupScreen";
import { CategoriesScreen } from "../features/categories/CategoriesScreen";
import { CategoryDetailScreen } from "../features/categories/CategoryDetailScreen";
import { HomeScreen } from "../features/home/HomeScreen";
import { ReorderTopicsScreen } from "../features/home/ReorderTopicsScreen";
import { RecordEditorScreen } from "../features/recordEditor/RecordEditorScreen";
import { ReminderLifecycle } from "../features/reminders/ReminderLifecycle";
import { ReportScreen } from "../features/reports/ReportScreen";
import { SearchScreen } from "../features/search/SearchScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { TemplatePickerScreen } from "../features/templates/TemplatePickerScreen";
import { TopicDetailScreen } from "../features/topicDetail/TopicDetailScreen";
import { TopicEditorScreen } from "../features/topicEditor/TopicEditorScreen";
import { useServices } from "../state/servicesContext";
import { useToastStore } from "../state/toastStore";
import { useColors, useIsRightToLeft, useResolvedScheme } from "../theme/useTheme";
import { LINKING } from "./links";
import type { RootStackParamList } from "./routes";

const Stack = createNativeStackNavigator<RootStackParamList>();

const ROUTES_WITH_BOTTOM_BAR: (keyof RootStackParamList)[] = [
  "TopicDetail",
  "TopicEditor",
  "Categories",
  "Report",
];

function useNavigationTheme(): Theme {
  const { background, surface, text, border } = useColors();
  const baseTheme = useResolvedScheme() === "dark" ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card: surface, text, border } };
}

export function RootNavigator(): ReactElement {
  // React Navigation's own lookup gives up after 150 ms, which a cold start can exceed.
  const linking = { ...LINKING, getInitialURL: useServices().device.getLaunchUrl };
  const [focusedRouteKey, setFocusedRouteKey] = useState("");

  function handleFocus({ key, name }: RouteProp<RootStackParamList>): void {
    setFocusedRouteKey(key);
    useToastStore.setState({ hasBottomBar: ROUTES_WITH_BOTTOM_BAR.includes(name) });
  }

  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      direction={useIsRightToLeft() ? "rtl" : "ltr"}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={({ route }) => ({
          focus: () => handleFocus(route),
        })}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="TopicEditor" component={TopicEditorScreen} />
        <Stack.Screen name="ReorderTopics" component={ReorderTopicsScreen} />
        <Stack.Screen
          name="TopicDetail"
          component={TopicDetailScreen}
          getId={({ params }) => params.topicId}
        />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="CategoryDetail" component={CategoryDetailScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Group
          screenOptions={{
            presentation: "containedTransparentModal",
            animation: "fade",
            animationDuration: 200,
          }}
        >
          <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
          <Stack.Screen
            name="RecordEditor"
            component={RecordEditorScreen}
            getId={({ params }) => params.recordId ?? params.topicId}
          />
        </Stack.Group>
      </Stack.Navigator>
      <DoubleTapBlocker contentKey={focusedRouteKey} />
      <ReminderLifecycle />
    </NavigationContainer>
  );
}
