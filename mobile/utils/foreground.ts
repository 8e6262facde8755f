// Each returns a function that unsubscribes.
import { AppState, type AppStateStatus } from "react-native";

function onAppState(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => state === wanted && listener());
  return () => subscription.remove();
}

export const onForeground = (listener: () => void): (() => void) => onAppState("active", listener);

export const onBackground = (listener: () => void): (() => void) => onAppState("background", listener);
