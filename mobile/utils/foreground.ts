import { AppState } from "react-native";

/** Returns a function that unsubscribes. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
  return () => subscription.remove();
}
