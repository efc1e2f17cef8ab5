import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { journal } from "@/files/moves/journal";

const planOf = (count: number) => ({
  staging: null,
  batches: [
    Array.from({ length: count }, (_, at) => ({
      from: `/workspace/${"🙂".repeat(40)} ${at}`,
      to: `/workspace/${at}`,
    })),
  ],
  originals: [],
  changes: [],
});

test("on Android a long plan is kept in pieces that it can read back", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const plan = planOf(12_000);
  await journal.write("a", plan);
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const [, text] of rows) {
    expect(Buffer.byteLength(text)).toBeLessThan(2e6);
    expect(Buffer.from(text).toString() === text).toBe(true);
  }
  expect((await journal.read("a")).entry).toMatchObject(plan);

  await journal.write("a", planOf(1));
  expect((await journal.read("a")).entry).toMatchObject(planOf(1));
  await journal.erase("a");
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
