import { expect, type Page } from "@playwright/test";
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

  /** Waits until nothing, such as a closing dialog or a toast, covers the place. */
  const freeSpot = async (name: string | null) => {
    if (name !== null) {
      await row(name).click({ trial: true });
      return centreOf(row(name));
    }
    const spot = { x: 0, y: 0 };
    // A job's card may shorten the list after it is measured.
    await expect(async () => {
      const box = await list.evaluate((node) => node.getBoundingClientRect());
      const position = { x: box.width / 4, y: box.height - 8 };
      await list.click({ trial: true, position, timeout: 3000 });
      Object.assign(spot, { x: box.x + position.x, y: box.y + position.y });
    }).toPass();
    return spot;
  };

  /** Presses again only if something slid under the finger, or the list was drawn anew. */
  const holdUntilMenu = async (name: string | null) => {
    const finger = await freeSpot(name);
    const miss = await list.evaluateHandle((node) => {
      let touched: Node = node;
      addEventListener(
        "pointerdown",
        ({ target }) => (touched = target as Node),
        { once: true, capture: true },
      );
      return () => !node.contains(touched);
    });
    const isOver = async () =>
      (await menu.isVisible()) || miss.evaluate((hasMissed) => hasMissed());
    await touch(page, [finger], () =>
      expect.poll(isOver, { intervals: [400, 50], timeout: 30_000 }).toBe(true),
    );
    if (!(await menu.isVisible()) && (await isOver()))
      await holdUntilMenu(name);
  };

  const select = async (names: string[]) => {
    await button("Select").click();
    for (const name of names) await row(name).click();
  };

  const longPress = async (target: Target) => {
    if (Array.isArray(target)) await select(target);
    await holdUntilMenu([target].flat()[0]);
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
