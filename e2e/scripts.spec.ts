import type { Page } from "@playwright/test";
import type { App } from "./support/driver";
import { expect, test } from "./support/test";

const FILES = {
  "Work/a b.txt": "one two\n",
  "Work/-n.md": "é\n",
  "diary.txt": "private",
};

/** Writes a script in the folder Work, and runs it there from the menu. */
const runNew = async (
  { app, page }: { app: App; page: Page },
  language: string,
  body: string,
  target: string | string[] = "-n.md",
) => {
  await app.run("-n.md", "Scripts");
  await app.button("New Script").click();
  await page.getByLabel("Name", { exact: true }).fill("Mine");
  await page.getByRole("radio", { name: language }).click();
  await page.getByLabel("Script", { exact: true }).fill(body);
  await app.button("Save").click();
  await expect(app.button("Run Mine")).toBeVisible();
  await app.button("Back").click();
  await app.run(target, "Mine");
  await app.button("Run").click();
};

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.start(FILES);
  await app.open("Work");
});

test("the two examples work", async ({ app, page }) => {
  await app.run(null, "Count Lines and Words");
  await expect(page.getByTestId("code")).toHaveText(/1 +2 a b\.txt/);
  await app.expectAccessible();
  await app.button("Close").click();

  await app.run(null, "Sort by Extension");
  await app.button("Cancel").click();
  await app.run(null, "Sort by Extension");
  await app.button("Run").click();
  await expect(page.getByText("Exit code 0")).toBeVisible();
  expect(await app.list("Work")).toEqual(["MD", "TXT"]);
  expect(await app.readText("Work/TXT/a b.txt")).toBe("one two\n");
});

test("a shell script works on the selection, and its exit code is recorded", async ({
  app,
  page,
}) => {
  const body = `mkdir -p out/deep
for file in "$@"; do cp "$file" out/; cat "$file" >> out/all; done
sed -i s/é/ñ/ out/all && mv out/all out/deep/joined && rm "out/a b.txt"
cat <<END > out/note
  kept $(find . -type f | wc -l)
END
echo "done: $#"; exit 3`;
  await runNew({ app, page }, "Shell", body, ["-n.md", "a b.txt"]);

  await expect(page.getByTestId("code")).toHaveText("done: 2");
  await expect(page.getByText("Exit code 3")).toBeVisible();
  expect(await app.list("Work/out")).toEqual(["-n.md", "deep", "note"]);
  expect(await app.readText("Work/out/deep/joined")).toBe("ñ\none two\n");
  expect(await app.readText("Work/out/note")).toMatch(/^ {2}kept \d\n$/);

  await page.reload();
  await app.run(null, "Scripts");
  await expect(
    page.getByRole("button", { name: /^Mine.*exit code 3/ }),
  ).toBeVisible();
  await app.expectAccessible();
});

test("a shell script's log shows while it runs, and outlasts a cancel", async ({
  app,
  page,
}) => {
  const body = `for n in 1 2; do echo "step $(echo $n)"; done | sort
while true; do [ "$seen" ] || { echo waiting; cat none; seen=1; }; done`;
  await runNew({ app, page }, "Shell", body);

  const log = page.getByTestId("code");
  await expect(log).toHaveText(
    /step 1\s+step 2\s+waiting\s+cat: none: No such/,
  );
  await app.button("Cancel").click();
  await expect(page.getByText("Exit code 130")).toBeVisible();
  await expect(log).toContainText("waiting");
});

test("a script that fails after its log is closed is reported, with its log", async ({
  app,
  page,
}) => {
  const body = `echo waiting; until [ -f go ]; do :; done; echo broken; exit 5`;
  await runNew({ app, page }, "Shell", body);
  await app.button("Close").click();
  await app.write({ "Work/go": "" });

  await expect(page.getByRole("alert")).toContainText("Exit code 5");
  await app.expectAccessible();
  await app.button("Show").click();
  await expect(page.getByTestId("code")).toHaveText(/waiting\s+broken/);
});

test("a shell script keeps the accents of names and of Windows-1252 text", async ({
  app,
  page,
}) => {
  const body = `echo Y2Fm6SB4Cg== | base64 -d > año.csv
ls *.csv | while IFS= read -r name; do sed -i s/x/y/ "$name"; done`;
  await runNew({ app, page }, "Shell", body);

  await expect(page.getByText("Exit code 0")).toBeVisible();
  expect(await app.readText("Work/año.csv")).toBe("café y\n");
});

test("a shell script has no network, sees only its folder and respects locks", async ({
  app,
  page,
}) => {
  await app.run("a b.txt", "Lock");
  const body = `cat ../diary.txt /folder/../diary.txt; type curl; rm -f "a b.txt"; cp "$1" "a b.txt"`;
  await runNew({ app, page }, "Shell", body);

  await expect(page.getByText("Exit code 1")).toBeVisible();
  const log = page.getByTestId("code");
  await expect(log).toContainText("diary.txt: No such file");
  await expect(log).toContainText("curl: not found");
  await expect(log).toContainText("File is locked");
  expect(await app.readText("Work/a b.txt")).toBe("one two\n");
});

test("an automation script has files, but no network and nothing outside", async ({
  app,
  page,
}) => {
  const body = `await files.writeText("up.txt", (await files.readText("-n.md")).toUpperCase());
console.log(typeof fetch, typeof XMLHttpRequest, await files.list());
await files.readText("../diary.txt").catch((error) => console.log(error.message));
throw new RangeError("too far");`;
  await runNew({ app, page }, "Automation", body);

  await expect(page.getByText("Exit code 1")).toBeVisible();
  const log = page.getByTestId("code");
  await expect(log).toContainText(
    'undefined undefined ["-n.md","a b.txt","up.txt"]',
  );
  await expect(log).toContainText("is not inside the script’s folder");
  await expect(log).toContainText("RangeError: too far (script.js:4)");
  expect(await app.readText("Work/up.txt")).toBe("É\n");
});

test("exit ends an automation script at once", async ({ app, page }) => {
  await runNew(
    { app, page },
    "Automation",
    `try { exit(4); } finally { await files.remove("-n.md"); }`,
  );
  await expect(page.getByText("Exit code 4")).toBeVisible();
  expect(await app.list("Work")).toContain("-n.md");
});

const endless = {
  Shell: "touch started; while true; do :; done",
  Automation: `await files.writeText("started", ""); for (;;) console.log("again");`,
};

for (const [language, body] of Object.entries(endless)) {
  test(`an endless ${language} script is stopped after 60 s`, async ({
    app,
    page,
  }) => {
    await runNew({ app, page }, language, body);
    await expect.poll(() => app.list("Work")).toContain("started");
    await page.clock.fastForward(60_000);

    await expect(page.getByText("Exit code 124")).toBeVisible();
    await expect(page.getByTestId("code")).toContainText("Stopped after 60 s");
  });
}
