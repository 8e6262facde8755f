import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DatePrompt } from "@/components/modals/DatePrompt";
import { LoadingState } from "@/components/ui";
import { DraftsContext } from "@/components/ui/form/useDraft";
import { ServicesContext, type Services } from "@/contexts/services";
import { useColors } from "@/contexts/theme";
import { navigationRef, type Routes, type StackParams } from "@/navigation/params";
import { adminRoutes } from "./routes/admin";
import { engagementRoutes } from "./routes/engagement";
import { importRoutes } from "./routes/imports";
import { literacyRoutes } from "./routes/literacy";
import { reportRoutes } from "./routes/reports";
import { settingsRoutes } from "./routes/settings";
import { skillsRoutes } from "./routes/skills";
import { Tabs } from "./Tabs";
import { useDrafts } from "./useDrafts";

const Stack = createNativeStackNavigator<StackParams>();

const ROUTES: Routes = {
  Tabs,
  ...settingsRoutes,
  ...engagementRoutes,
  ...skillsRoutes,
  ...literacyRoutes,
  ...importRoutes,
  ...reportRoutes,
  ...adminRoutes,
};

export function SignedIn({ services }: { services: Services }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const drafts = useDrafts(services);
  if (!drafts) return <LoadingState />;
  const theme = {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accentText,
      background: colors.page,
      card: colors.page,
      text: colors.ink,
      border: colors.line,
    },
  };
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <NavigationContainer
          ref={navigationRef}
          theme={theme}
          initialState={{ routes: [{ name: "Tabs" }, ...drafts.routes] }}
          onStateChange={(state) => state && drafts.dropClosed(state.routes)}
          documentTitle={{ formatter: () => t("common.appName") }}
        >
          <DraftsContext value={drafts}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {Object.entries(ROUTES).map(([name, screen]) => (
                <Stack.Screen
                  key={name}
                  name={name as keyof StackParams}
                  component={screen as ComponentType}
                />
              ))}
            </Stack.Navigator>
          </DraftsContext>
        </NavigationContainer>
        <DatePrompt />
      </QueryClientProvider>
    </ServicesContext>
  );
}
