import "../../global.css";

import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { i18n } from "@meantime/i18n";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ToastHost } from "../components/ToastHost";
import type { AppServices } from "../platform/appServices";
import { queryClient } from "../state/queryClient";
import { ServicesContext } from "../state/servicesContext";
import { ThemeScope } from "../theme/ThemeScope";
import { ErrorBoundary } from "./ErrorBoundary";
import { DatabaseFailureScreen } from "./FailureScreens";
import { SystemAppearance } from "./SystemAppearance";
import { useStartup } from "./useStartup";

type AppProvidersProps = { services: AppServices; children: ReactNode };

/** Everything that a React root needs. Renders nothing until fonts, theme and language are ready. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const { startup, retryStartup } = useStartup(services);
  if (startup.status === "loading") return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <GestureHandlerRootView style={{ flex: 1 }}>
              <ThemeScope>
                <SystemAppearance />
                {startup.status === "failed" ? (
                  <DatabaseFailureScreen error={startup.error} onRetry={retryStartup} />
                ) : (
                  <ErrorBoundary logError={services.logError}>
                    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                    <ToastHost />
                  </ErrorBoundary>
                )}
              </ThemeScope>
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
