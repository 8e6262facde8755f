interface Message {
  text?: string;
}

/** Where a push service would plug in. A message makes the app sync. */
interface Notifier {
  register(): Promise<void>;
  /** Returns a function that unsubscribes. */
  onMessage(callback: (message: Message) => void): () => void;
}

const callbacks = new Set<(message: Message) => void>();

/** The local version: it registers with nobody, and messages are emitted by hand. */
export const notifier: Notifier & { emit(message: Message): void } = {
  register: () => Promise.resolve(),
  onMessage(callback) {
    callbacks.add(callback);
    return () => void callbacks.delete(callback);
  },
  emit: (message) => callbacks.forEach((callback) => callback(message)),
};
