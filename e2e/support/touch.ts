import type { Locator, Page } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

export const centreOf = async (target: Locator): Promise<Point> => {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on screen`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
};

/** Puts real fingers on the screen, and lifts them when `during` is done. */
export const touch = async (
  page: Page,
  fingers: Point[],
  during?: (
    moveTo: (...fingers: Point[]) => Promise<unknown>,
  ) => Promise<unknown>,
) => {
  const session = await page.context().newCDPSession(page);
  const send = (
    type: "touchStart" | "touchMove" | "touchEnd",
    points: Point[],
  ) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  await send("touchStart", fingers);
  await during?.((...moved) => send("touchMove", moved));
  await send("touchEnd", []);
  await session.detach();
};

/** Drags files or folders from the computer's disk into the page. */
export const dropOn = async (page: Page, files: string[]) => {
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files, dragOperationsMask: 1 };
  for (const type of ["dragEnter", "dragOver", "drop"] as const) {
    await session.send("Input.dispatchDragEvent", {
      type,
      x: 200,
      y: 400,
      data,
    });
  }
  await session.detach();
};
