import { expect } from "@playwright/test";
import { runOn } from "./support/media";
import { test } from "./support/workbench";

const encode = (text: string, encoding: string) =>
  runOn(Buffer.from(text), `iconv -f UTF-8 -t ${encoding} in`);

const RUSSIAN = "Привет, мир!\r\nЭто тестовый файл.\r\n";

/** A flat folder in memory, and a script's log. */
const scriptOn = (files: Record<string, Buffer>, body: string) => {
  const at = (path: string) => path.replace(/^\//, "");
  const log: string[] = [];
  const folder = {
    stat: (path: string) =>
      at(path) in files || !at(path) ? { isDir: !at(path), size: 1 } : null,
    read: (path: string) => new Uint8Array(files[at(path)]),
    write: (path: string, bytes: Uint8Array) =>
      void (files[at(path)] = Buffer.from(bytes)),
    remove: () => Promise.reject(new Error("File is locked")),
  };
  const print = (text: string) => void log.push(text);
  return { log, input: { body, selection: [], folder, print } };
};

test("text is read in the encoding that it was saved in", async ({ run }) => {
  for (const [encoding, text] of [
    ["CP1251", RUSSIAN],
    ["KOI8-R", RUSSIAN],
    ["CP1250", "Příliš žluťoučký kůň úpěl ďábelské ódy."],
    ["CP1253", "Καλημέρα σας, τι κάνετε;"],
    ["CP1252", "name;city\r\nJosé Muñoz;Málaga\r\n“Ana”;5 €\r\n"],
    ["CP1252", `${"plain line\r\n".repeat(30_000)}el café`],
    ["SHIFT_JIS", "日本語の文書です。"],
    ["UTF-16LE", "\ufeffAño 日本"],
    ["UTF-16BE", "\ufeffAño 日本"],
    ["UTF-8", "\ufeffAño 日本"],
    ["UTF-8", "\x1b[32mok\x1b[0m é\n"],
    ["UTF-8", ""],
  ]) {
    const { result } = await run("readPlainText", {
      a: encode(text, encoding),
    });
    expect(result, encoding).toBe(text.replace("\ufeff", ""));
  }
  const cut = await run(
    "readPlainText",
    { a: Buffer.from("Año 日本") },
    { maxBytes: 10 },
  );
  expect(cut.result).toBe("Año 日");
  await expect(
    run("readPlainText", { a: Buffer.of(1, 0, 200) }),
  ).rejects.toThrow("notText");
});

test("a script that only moves bytes never changes them", async ({ run }) => {
  const ways = [
    "for f in a; do cat $f; done",
    "(echo é; cat a) | tail -n +2",
    "echo a | xargs cat",
    "tac a | tac",
    'echo "$(< a)"',
    'while IFS= read -r line; do printf "%s\\n" "$line"; done < a',
  ];
  const body = ways.map((way, index) => `${way} > out${index}`).join("\n");
  for (const a of [
    encode(RUSSIAN, "CP1251"),
    Buffer.from("\ufeffaño\n"),
    Buffer.of(...Array(256).keys(), 10),
  ]) {
    const files: Record<string, Buffer> = { a };
    await run("runShell", {}, scriptOn(files, body).input);
    ways.forEach((way, index) => expect(files[`out${index}`], way).toEqual(a));
  }
});

test("a shell script matches letters, and keeps accents in arrays", async ({
  run,
}) => {
  const { log, input } = scriptOn(
    { a: encode(RUSSIAN, "CP1251"), b: Buffer.from("año más\n") },
    'grep -o мир a; mapfile -t lines < b; read -ra words < b; echo "${lines[0]}|${words[1]}"',
  );
  await run("runShell", {}, input);
  expect(log.join("")).toBe("мир\naño más|más\n");
});

test("a failure that an automation script never awaits is reported", async ({
  run,
}) => {
  for (const [body, exitCode, printed] of [
    ['files.remove("a")', 1, "Error: File is locked\n"],
    [
      '["a"].forEach(async (path) => await files.remove(path))',
      1,
      "Error: File is locked\n",
    ],
    [
      'const late = files.remove("a"); await files.stat("a"); await late.catch(() => {})',
      0,
      "",
    ],
  ] as const) {
    const { log, input } = scriptOn({}, body);
    const { result } = await run("runAutomation", {}, input);
    expect([result, log.join("")], body).toEqual([exitCode, printed]);
  }
});
