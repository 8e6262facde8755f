import { Chance } from "../../server/src/demo/chance";

/** Random choices that a seed repeats exactly. */
export function diceOf(seed: number | string) {
  const draws = new Chance(String(seed));
  return {
    below: (limit: number) => draws.between(0, limit - 1),
    pick: <Value>(values: readonly Value[]) => draws.pick(values),
    chance: (odds: number) => draws.happens(odds),
    some: <Value>(values: readonly Value[]) => values.filter(() => draws.happens(2 / 3)),
    /** One of the names, as often as its weight. */
    weighted: <Name extends string>(weights: Record<Name, number>) =>
      draws.pick(
        Object.entries<number>(weights).flatMap(([name, weight]) => Array<Name>(weight).fill(name as Name)),
      ),
    uuid: () => draws.uuid(),
  };
}

export type Dice = ReturnType<typeof diceOf>;
