import { create } from "zustand";

interface Toast {
  message: string;
  tone: "good" | "low";
}

export const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

/** A short message over any screen. It goes by itself. */
export function toast(message: string, tone: Toast["tone"] = "good"): void {
  useToast.setState({ current: { message, tone } });
}
