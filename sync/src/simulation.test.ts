// SEEDS=1-2000 runs a range, and SEEDS=417 repeats one.
import { afterAll, beforeAll, expect, test } from "vitest";
import { createOrganisation, type Organisation } from "../test/simulation/organisation";
import { Simulation } from "../test/simulation/simulation";

const [first, last = first] = (process.env.SEEDS ?? "1-12").split("-").map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);
const counts: Record<string, number> = {};
let organisation: Organisation;

beforeAll(async () => {
  organisation = await createOrganisation();
});
afterAll(() => organisation.server.close());

test.for(seeds)("seed %i keeps the promises", async (seed, { onTestFailed }) => {
  const simulation = new Simulation(organisation, seed, counts);
  onTestFailed(() => console.error([`Seed ${seed}:`, ...simulation.history].join("\n")));
  await simulation.run();
});

test.runIf(seeds.length >= 12)("the seeds met every kind of trouble", () => {
  if (process.env.SEEDS) console.log(counts);
  const kinds = ["ok", "conflict", "forbidden", "killed", "full", "lostReply", "page", "removal", "deletion"];
  const rarer = ["delete", "merge", "restore", "whole restore", "compared with fresh"];
  expect(Object.keys(counts)).toEqual(expect.arrayContaining([...kinds, ...rarer]));
});
