import { createHash } from "node:crypto";

/** Random choices that a seed repeats exactly. */
export function diceOf(seed: number | string) {
  let rolls = 0;
  const digest = () => createHash("md5").update(`${seed}:${rolls++}`).digest();
  const below = (limit: number) => digest().readUInt32BE() % limit;
  const pick = <Value>(values: readonly Value[]): Value | undefined => values[below(values.length || 1)];
  return {
    below,
    pick,
    chance: (odds: number) => below(10_000) < odds * 10_000,
    some: <Value>(values: readonly Value[]) => values.filter(() => below(3) > 0),
    /** One of the names, as often as its weight. */
    weighted: <Name extends string>(weights: Record<Name, number>) =>
      pick(
        Object.entries<number>(weights).flatMap(([name, weight]) => Array<Name>(weight).fill(name as Name)),
      ),
    uuid: () =>
      digest()
        .toString("hex")
        .replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
  };
}

export type Dice = ReturnType<typeof diceOf>;
