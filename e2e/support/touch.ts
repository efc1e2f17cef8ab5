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
  during?: (moveTo: (finger: Point) => Promise<unknown>) => Promise<unknown>,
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
  await during?.((finger) => send("touchMove", [finger]));
  await send("touchEnd", []);
  await session.detach();
};
