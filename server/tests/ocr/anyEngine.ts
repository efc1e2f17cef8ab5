import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { drawSheet, drawText, turn } from "../support/pictures";
import { produce } from "../support/programs";
import type { startReading } from "../support/reading";
import { LETTER, shareFound, squeeze } from "../support/texts";

const picture = await drawText(LETTER);
const letter = squeeze(LETTER);

/** The pages that both engines must read. */
export const testAnyEngine = ({
  post,
  read,
  textOf,
}: Awaited<ReturnType<typeof startReading>>) => {
  for (const [degrees, rotation] of [
    [0, 0],
    [90, 270],
    [180, 180],
    [270, 90],
    [7, 0],
    [-40, 0],
    [200, 180],
  ])
    test(`reads a page turned by ${degrees}°`, async () => {
      const { text, layout } = await read(await turn(picture, degrees));
      assert.deepEqual([squeeze(text), layout[0].rotation], [letter, rotation]);
    });

  test("`rotation` overrides the guess", async () => {
    const sideways = await turn(picture, 90);
    assert.equal(await textOf(sideways, { rotation: "270" }), letter);
    const forced = await (await post(sideways, { rotation: "90" })).json();
    assert.ok(shareFound(LETTER, forced.text ?? "") < 0.2);
  });

  const hardPictures = {
    "light text on dark": () =>
      drawText(LETTER, { ink: "#ddd", paper: "#123" }),
    "12 px text": () => drawText(LETTER, { size: 12 }),
    "very large text": () =>
      drawText(LETTER, { size: 140, font: "DejaVu Sans Bold" }),
    "a page half in shadow": () =>
      produce(
        "convert IN ( +clone -sparse-color Barycentric 0,0,white,900,0,gray25 ) -compose Multiply -composite OUT.png",
        picture,
      ),
    "a curled page": () =>
      produce("convert IN -background white -wave 18x1300 OUT.png", picture),
  };
  for (const [kind, make] of Object.entries(hardPictures))
    test(`reads ${kind}`, async () => {
      assert.equal(await textOf(await make()), letter);
    });

  test("reads a thin strip", async () => {
    assert.equal(
      await textOf(await drawText(LETTER[0], { size: 18, margin: 2 })),
      LETTER[0],
    );
  });

  test("reads a 30,000 px screenshot with each line once", async () => {
    const lines = Array.from(
      { length: 30 },
      (_, index) => `Message number ${index + 100} has arrived`,
    );
    const pictures = await Promise.all(
      lines.map(async (line, index) => ({
        input: await drawText(line, { size: 18 }),
        left: 20,
        top: index * 997,
      })),
    );
    assert.equal(
      await textOf(await drawSheet(600, 30_000, pictures)),
      squeeze(lines),
    );
  });

  const accented = {
    German: [
      "Die Heizung wird am Montag früh geprüft. Bitte",
      "öffnen Sie die Tür zur Straße für die Männer.",
    ],
    French: [
      "La chaudière sera vérifiée lundi matin. Veuillez",
      "laisser la fenêtre ouverte à côté du garçon.",
    ],
    Spanish: [
      "Mañana revisarán la calefacción del edificio.",
      "Después será más fácil calentar el baño.",
    ],
  };
  for (const [language, lines] of Object.entries(accented))
    test(`finds that a page is ${language}`, async () => {
      assert.equal(await textOf(await drawText(lines)), squeeze(lines));
    });

  test("a picture without text gives no text", async () => {
    const clouds = produce("convert -seed 7 -size 900x600 plasma: OUT.jpg");
    const blank = await sharp(await drawSheet(300, 200))
      .jpeg()
      .toBuffer();
    for (const file of [clouds, blank, await drawSheet(1, 1)])
      assert.equal(await textOf(file), "");
  });
};
