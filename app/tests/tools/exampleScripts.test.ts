import { applyLanguage } from "@/i18n/i18n";
import { scripts } from "@/storage/scripts";
import { isApproved } from "@/tools/scripts/approval";
import { localised } from "@/tools/scripts/examples";

test("an example is in the user's language until it is edited, and needs no approval", async () => {
  await applyLanguage("es");
  const [example] = scripts.all();
  expect(localised(example)).toMatchObject({
    name: "Contar líneas y palabras",
    body: expect.stringContaining("Omitido"),
  });
  expect(isApproved(localised(example))).toBe(true);

  const synced = { ...example, body: "rm -r *" };
  expect(localised(synced)).toEqual(synced);
  expect(isApproved(synced)).toBe(false);
});
