import fc from "fast-check";
import { execFileSync } from "node:child_process";
import { planHandOver } from "@/tools/terminal/handOver";

const onPhone = (systemPath) => ({ systemPath, grantedPath: null });
const inBrowser = (grantedPath) => ({ systemPath: null, grantedPath });

test("a-Shell is sent the folder in a link", () => {
  expect(planHandOver("aShell", onPhone("/var/My Files/año"))).toEqual({
    by: "link",
    url: "ashell:cd%20'%2Fvar%2FMy%20Files%2Fa%C3%B1o'",
  });
});

test.each(["it's", "$HOME", "a;b", "a%0Ab", "`a`", "a\nb"])(
  "a-Shell opens its picker rather than be sent %j",
  (name) => {
    expect(planHandOver("aShell", onPhone(`/var/${name}`)).url).toBe(
      "ashell:pickFolder",
    );
  },
);

test("Android's terminals reach shared storage only", () => {
  const shared = onPhone("/storage/emulated/0/Code");
  const command = "cd '/storage/emulated/0/Code'";
  expect(planHandOver("androidTerminal", shared)).toEqual({
    by: "intent",
    command,
  });
  expect(planHandOver("termux", shared)).toMatchObject({
    by: "clipboard",
    command,
  });
  for (const place of [onPhone("/data/user/0/app/files"), onPhone(null)]) {
    expect(planHandOver("termux", place)).toEqual({
      by: "nothing",
      because: "unreachable",
    });
  }
});

test("a browser's own workspace is out of reach", () => {
  expect(planHandOver("posix", inBrowser(null)).because).toBe("unreachable");
});

test("a control character is never typed into a terminal", () => {
  expect(
    planHandOver("androidTerminal", onPhone("/storage/a\u0003b")).because,
  ).toBe("untypable");
});

test("PowerShell's quotes are doubled, curly ones too", () => {
  expect(planHandOver("powerShell", inBrowser("Code/it's ’$x’")).command).toBe(
    "Set-Location -LiteralPath './Code/it''s ’’$x’’'",
  );
});

test("a real shell reads any name back as one argument", () => {
  const unit = fc.constantFrom(..."a é'\"\\$`;&|<>()*?!#~-");
  const property = fc.property(fc.string({ unit, minLength: 1 }), (name) => {
    const { command } = planHandOver("posix", inBrowser(name));
    const script = command.replace(/^cd/, "printf '[%s]'");
    expect(execFileSync("sh", ["-c", script]).toString()).toBe(`[./${name}]`);
  });
  fc.assert(property, { seed: 7 });
});
