import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { tilesOf } from "@/ocr/paddle/detect/tiles";
import { traceLines } from "@/ocr/paddle/detect/traceLines";
import { joinOverlapping } from "@/ocr/paddle/orient/joinOverlapping";
import { angleOf } from "@/ocr/ribbon";
import { createRaster } from "@/pixels/raster";

const mapOf = (likelihoodAt) => {
  const map = createRaster(400, 200, 1);
  map.data.forEach((_, i) => {
    map.data[i] =
      255 * likelihoodAt((i % 400) + 0.5, Math.floor(i / 400) + 0.5);
  });
  return map;
};

test("tiles cover a map exactly once, whatever its shape", () => {
  const side = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.integer({ min: 1, max: 8 }),
      (width, height, workers) => {
        const tiles = tilesOf(width, height, workers);
        assert.equal(
          tiles.reduce((sum, tile) => sum + tile.width * tile.height, 0),
          width * height,
        );
        for (const tile of tiles) {
          assert.ok(tile.width > 0 && tile.left + tile.width <= width);
          assert.ok(tile.height > 0 && tile.top + tile.height <= height);
        }
      },
    ),
    { seed: 1 },
  );
});

test("a ribbon follows a bent line", () => {
  const curve = (x) => 100 + 20 * Math.sin(x / 110);
  const [line, ...others] = traceLines(
    mapOf((x, y) => x > 20 && x < 380 && Math.abs(y - curve(x)) < 4),
  );
  assert.equal(others.length, 0);
  for (const [x, y] of line.spine)
    assert.ok(Math.abs(y - curve(x)) < 2, `${x}, ${y}`);
});

test("lines joined by a faint bridge come apart", () => {
  const lines = traceLines(
    mapOf((x, y) => {
      if (
        x > 20 &&
        x < 380 &&
        [80, 100].some((middle) => Math.abs(y - middle) < 4)
      )
        return 1;
      return Math.abs(x - 200) < 10 && y > 80 && y < 100 ? 0.4 : 0;
    }),
  );
  assert.deepEqual(
    lines.map(({ spine }) => Math.round(spine[0][1])),
    [80, 100],
  );
});

test("a lone glyph takes the tilt of the lines near it", () => {
  const lines = traceLines(
    mapOf(
      (x, y) =>
        (x > 20 && x < 380 && Math.abs(y - 40 - x * 0.2) < 4) ||
        Math.hypot(x - 200, y - 130) < 5,
    ),
  );
  assert.equal(lines.length, 2);
  for (const line of lines)
    assert.ok(Math.abs(angleOf(line) - Math.atan(0.2)) < 0.02);
});

test("pieces that share glyphs become one line, and neighbours stay apart", () => {
  const piece = (from, to, y) => ({
    spine: [
      [from, y],
      [to, y],
    ],
    height: 20,
  });
  const lines = joinOverlapping(
    [
      piece(80, 200, 51),
      piece(0, 100, 50),
      piece(20, 40, 50),
      { ...piece(60, 72, 51), height: 8 },
      piece(199, 260, 50),
      piece(0, 100, 68),
    ],
    0,
  );
  assert.deepEqual(
    lines.map(({ spine }) => [spine[0][0], Math.round(spine.at(-1)[0])]),
    [
      [0, 200],
      [0, 100],
      [199, 260],
    ],
  );
});
