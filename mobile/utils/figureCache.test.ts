import AsyncStorage from "@react-native-async-storage/async-storage";
import { CACHE_LIMITS, FigureCache } from "./figureCache";

const figuresOf = (size) => ({ data: "x".repeat(size), etag: null, updatedAt: "2027-01-06T00:00:00.000Z" });

beforeEach(() => AsyncStorage.clear());

test("past its limit, the figures refreshed longest ago go first", async () => {
  const cache = new FigureCache("asha");
  const third = figuresOf(CACHE_LIMITS.total / 3 - 1000);
  await Promise.all(["a", "b", "c", "a", "d"].map((query) => cache.write(query, third)));
  const held = await Promise.all(["a", "b", "c", "d"].map((query) => cache.read(query)));
  expect(held.map(Boolean)).toEqual([true, false, true, true]);
});

test("a reply too large to keep does not leave the older one in its place", async () => {
  const cache = new FigureCache("asha");
  await cache.write("a", figuresOf(1));
  await cache.write("a", figuresOf(CACHE_LIMITS.entry));
  expect(await cache.read("a")).toBeNull();
});

test("one account's figures are not another's, and closing removes them and nothing else", async () => {
  await AsyncStorage.setItem("outbox", "kept");
  const cache = new FigureCache("asha");
  await cache.write("a", figuresOf(1));
  expect(await new FigureCache("imran").read("a")).toBeNull();

  await Promise.all([cache.write("b", figuresOf(1)), cache.close(), cache.write("late", figuresOf(1))]);
  expect(await AsyncStorage.getAllKeys()).toEqual(["outbox"]);
});
