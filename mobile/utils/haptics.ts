import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";

/** The phone's own touch feedback: it follows the user's setting and needs no permission. */
export function tapFeedback(): void {
  // Feedback is a nicety, and some phones have none.
  performAndroidHapticsAsync(AndroidHaptics.Virtual_Key).catch(() => undefined);
}
