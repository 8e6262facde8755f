import { create } from "zustand";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useQuestion = create<{ current: (Question & { answer: (yes: boolean) => void }) | null }>(
  () => ({ current: null }),
);

/** Asks in the app's own dialog. A question that another one replaces is answered "no". */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().current?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ current: null });
      resolve(yes);
    };
    useQuestion.setState({ current: { ...question, answer } });
  });
}
