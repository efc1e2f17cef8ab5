import type { Page } from "@playwright/test";
import { expectAccessible } from "./accessibility";
import { diskOf, type Files } from "./disk";
import { centreOf, touch } from "./touch";

/** One item, several, or null for the folder's empty space. */
type Target = string | string[] | null;

const escapeRegExp = (text: string) =>
  text.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&");

/** Uses the app as a person would. */
export const drive = (page: Page) => {
  const workspace = diskOf(page, "workspace");
  const list = page.getByTestId("files");
  const menu = page.getByRole("dialog", { name: "Actions" });
  const button = (name: string) =>
    page.getByRole("button", { name, exact: true });
  const menuItem = (name: string) =>
    menu.getByRole("menuitem", { name, exact: true });
  /** A row's name for screen readers goes on to its size and date. */
  const row = (name: string) =>
    list.getByLabel(new RegExp(`^${escapeRegExp(name)}, `));

  const emptySpace = async () => {
    const { x, y } = await centreOf(list);
    const box = await list.boundingBox();
    return { x: x / 2, y: y + (box?.height ?? 0) / 2 - 8 };
  };

  const select = async (names: string[]) => {
    await button("Select").click();
    for (const name of names) await row(name).click();
  };

  const longPress = async (target: Target) => {
    if (Array.isArray(target)) await select(target);
    const [name] = [target].flat();
    // Waits until nothing, such as a closing dialog, is in the way.
    await (name === null ? list : row(name)).click({ trial: true });
    const finger =
      name === null ? await emptySpace() : await centreOf(row(name));
    await touch(page, [finger], () => menu.waitFor());
  };

  return {
    ...workspace,
    menu,
    button,
    menuItem,
    field: (name: string) => page.getByRole("textbox", { name, exact: true }),
    row,
    select,
    longPress,
    expectAccessible: () => expectAccessible(page),

    /** Opens the app on a workspace that holds these files. */
    start: async (files: Files = {}) => {
      await page.goto("/health");
      await workspace.write(files);
      await page.goto("/");
      await list.waitFor();
    },

    open: (name: string) => row(name).click(),

    /** Goes to a source, or to a screen such as Settings. */
    goTo: async (place: string) => {
      const places = page.getByRole("navigation", { name: "Places" });
      if (!(await places.isVisible())) await button("Places").click();
      await places.getByRole("button", { name: place, exact: true }).click();
    },

    run: async (target: Target, action: string) => {
      await longPress(target);
      await menu.getByRole("searchbox").fill(action);
      await menuItem(action).click();
    },
  };
};

export type App = ReturnType<typeof drive>;
