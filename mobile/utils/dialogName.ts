import type { View } from "react-native";

/** Android's dialogs take no name. */
export function nameDialogAround(_view: View | null, _name: string): void {}
