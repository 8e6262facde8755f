import { setImmediate } from "node:timers/promises";

/** Rows to a push, which holds every other write until it is done. */
export const PIECE_ROWS = 200;

/** Lets the process answer other requests between pieces. */
export async function* inPieces<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let at = 0; at < items.length; at += PIECE_ROWS) {
    await setImmediate();
    yield items.slice(at, at + PIECE_ROWS);
  }
}
