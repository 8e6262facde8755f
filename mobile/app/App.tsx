import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Overlays } from "@/components/modals/Overlays";
import { Button, LoadingState } from "@/components/ui";
import { errorCode, errorText } from "@/locales/errors";
import { useSession } from "@/stores/session";
import { SignInScreen } from "./auth/SignInScreen";
import { ErrorBoundary, Trouble } from "./ErrorBoundary";
import { abandonSession, restoreSession } from "./launch";
import { SignedIn } from "./navigation/SignedIn";

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <View className="flex-1 justify-center bg-page">
          <ErrorBoundary>
            <CurrentPhase />
          </ErrorBoundary>
          <Overlays />
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function CurrentPhase(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  switch (session.phase) {
    case "opening":
      return <LoadingState />;
    case "failed":
      return (
        <Trouble title={t("home.couldNotOpen")} message={errorText(session.error)} onRetry={restoreSession}>
          {errorCode(session.error) !== "second_tab" && (
            <Button variant="secondary" label={t("settings.signOut")} onPress={abandonSession} />
          )}
        </Trouble>
      );
    case "signedOut":
      return <SignInScreen reason={session.reason} />;
    case "signedIn":
      return <SignedIn services={session.services} />;
  }
}
