import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import {
  defineValue,
  loadStoredValues,
  setAsideUnreadable,
  useUnreadableKeys,
} from "@/storage/storedValue";

const KEY = "rightclick.names";
const names = defineValue({
  name: "names",
  schema: z.array(z.string()),
  fallback: [],
  migrations: [(joined) => String(joined).split(",")],
});

const add = (name) => names.update((all) => [...all, name]);
const saved = async () => JSON.parse(await AsyncStorage.getItem(KEY));

test("changes made at once are all kept, under the format's version", async () => {
  await Promise.all([add("a"), add("b")]);
  expect(await saved()).toEqual({ version: 2, data: ["a", "b"] });
});

test("an older format is migrated", async () => {
  await AsyncStorage.setItem(KEY, '{"version":1,"data":"a,b"}');
  await loadStoredValues();
  expect(names.get()).toEqual(["a", "b"]);
});

test("what another tab has saved is not overwritten", async () => {
  await AsyncStorage.setItem(KEY, '{"version":2,"data":["theirs"]}');
  await add("ours");
  expect(names.get()).toEqual(["theirs", "ours"]);
});

test("a failed save changes nothing, and the next one works", async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("Storage is full"));
  await expect(add("lost")).rejects.toThrow("Storage is full");
  expect(names.get()).toEqual([]);
  await add("kept");
  expect(names.get()).toEqual(["kept"]);
});

test.each([
  ["cut short", '{"version":2,"data":["a'],
  ["of the wrong shape", '{"version":2,"data":[1]}'],
  ["from a newer release", '{"version":3,"data":["a"]}'],
])("data that is %s is kept, also once it is set aside", async (_, text) => {
  await AsyncStorage.setItem(KEY, text);
  await expect(add("b")).rejects.toThrow("left as it is");
  expect(await AsyncStorage.getItem(KEY)).toBe(text);
  expect(useUnreadableKeys.getState()).toEqual([KEY]);

  await setAsideUnreadable();
  await add("b");
  const [copy] = (await AsyncStorage.getAllKeys()).filter((key) => key !== KEY);
  expect(await AsyncStorage.getItem(copy)).toBe(text);
  expect(useUnreadableKeys.getState()).toEqual([]);
});
