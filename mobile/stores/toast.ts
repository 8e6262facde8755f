import { create } from "zustand";

interface Toast {
  message: string;
  tone: "good" | "low";
}

export const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

/** A short message over any screen. It goes by itself, and good news never covers bad. */
export function toast(message: string, tone: Toast["tone"] = "good"): void {
  if (tone === "good" && useToast.getState().current?.tone === "low") return;
  useToast.setState({ current: { message, tone } });
}
