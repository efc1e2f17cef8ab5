import { listActions } from "@/actions/listActions";
import {
  applyPreset,
  editItem,
  moveTo,
  resetMenu,
  undoably,
} from "@/features/MenuEditor/services/menuEdits";
import { filterMenu } from "@/menu/filterMenu";
import {
  buildMenu,
  bySection,
  fits,
  fittingSection,
  labelOf,
} from "@/menu/menu";
import { menuItems } from "@/storage/menuItems";
import { entryOf } from "../support/entries";

jest.mock("expo-media-library", () => ({}));

const action = (text, traits = {}) => ({
  key: text,
  label: { text },
  group: "file",
  appliesTo: "any",
  ...traits,
});

const actions = [
  action("Copy Path"),
  action("Copy"),
  action("Crop", { group: "image", pinnedIn: ["designer"] }),
  action("Extract Text", { group: "convert", pinnedIn: ["default"] }),
  action("Terminal", { group: "dev" }),
];

const menu = (listed = actions) => buildMenu(listed, menuItems.all());
const entry = (key) => menu().find(({ action }) => action.key === key);
const outline = (entries = menu()) =>
  bySection(entries.filter(({ item }) => item.enabled)).map(
    ({ section, entries }) => `${section}: ${entries.map(labelOf).join(", ")}`,
  );

test("the user's pins come before the default ones", async () => {
  await editItem(entry("Terminal"), { pinned: true });
  expect(outline()[0]).toBe("pinned: Terminal, Extract Text");
});

test("a later release's action joins an edited menu, and undoes no edit", async () => {
  const [, { entries }] = bySection(menu());
  await moveTo(entries, entries[1], 0);
  await editItem(entry("Copy"), { label: "Take" });
  await editItem(entry("Terminal"), { enabled: false });
  expect(outline(menu([action("New"), ...actions]))).toEqual([
    "pinned: Extract Text",
    "file: Take, Copy Path, New",
    "image: Crop",
  ]);
});

test("a preset keeps the user's labels, and Undo and Reset take it back", async () => {
  const defaults = outline();
  await editItem(entry("Crop"), { label: "Trim" });
  const edited = outline();

  const undo = await undoably(() => applyPreset(menu(), "designer"));
  expect(outline()).toEqual([
    "pinned: Trim",
    "file: Copy Path, Copy",
    "convert: Extract Text",
  ]);
  await undo();
  expect(outline()).toEqual(edited);
  await resetMenu();
  expect(outline()).toEqual(defaults);
});

test("typing puts the closest label first, and finds a renamed item by either name", async () => {
  await editItem(entry("Terminal"), { label: "Línea de órdenes" });
  const found = (query) =>
    filterMenu(menu(), query).map(({ action }) => action.key);
  expect(found("copy")).toEqual(["Copy", "Copy Path"]);
  expect(found("ordenes")).toEqual(["Terminal"]);
  expect(found("term")).toEqual(["Terminal"]);
});

test.each([
  ["ocr", "extractText"],
  ["zip", "compress"],
  ["jpeg", "imageConvert"],
  ["color", "colourPicker"],
  ["gray", "greyscale"],
  ["trash", "delete"],
  ["papelera", "delete"],
])("“%s” finds %s", (query, key) => {
  const found = filterMenu(menu(listActions()), query);
  expect(found.map(({ action }) => action.key)).toContain(key);
});

test("a document opens on the group that holds Copy Text, and a folder on File", async () => {
  const opensOn = (name) =>
    fittingSection(menu(listActions()), { entries: [entryOf(name)] });
  expect([opensOn("a.jpg"), opensOn("Folder/")]).toEqual(["convert", "file"]);
  await editItem(
    menu(listActions()).find(({ action }) => action.key === "copyText"),
    { group: "image" },
  );
  expect(opensOn("a.jpg")).toBe("image");
});

test.each([
  [{ appliesTo: "image" }, ["a.JPG", "b.heic"], true],
  [{ appliesTo: "image" }, ["a.jpg", "b.pdf"], false],
  [{ appliesTo: "image" }, ["album.jpg/"], false],
  [{ appliesTo: "pdf" }, ["b.pdf"], true],
  [{ appliesTo: "file" }, ["a.txt", "Folder/"], false],
  [{ appliesTo: "folder" }, ["Folder/"], true],
  [{ isSingle: true }, ["a.txt", "b.txt"], false],
  [{ scope: "background" }, ["Folder/"], false],
  [{ when: () => false }, ["a.txt"], false],
])("an action with %j fits %j: %s", (traits, names, expected) => {
  const selection = {
    entries: names.map((name) => entryOf(name)),
    isBackground: false,
  };
  expect(fits(action("Any", traits), selection)).toBe(expected);
});
