import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { chromium, devices, expect, test } from "@playwright/test";
import { findBrowser } from "../scripts/systemPrograms";
import { localName } from "../server/src/phone/thisMachine";
import { emptyHome, temporaryFolder } from "../server/tests/harness/folders";
import { startServer } from "../server/tests/harness/startServer";
import { drive } from "./support/driver";
import { drawText, textPane } from "./support/ocr";
import { install, untilControlled } from "./support/offline";

const name = localName();

/** A browser with a profile and a store of authorities of its own, that ignores no error. */
const openPhone = async (home: string) => {
  const context = await chromium.launchPersistentContext(
    join(home, "profile"),
    {
      ...devices["Pixel 7"],
      executablePath: findBrowser(),
      serviceWorkers: "allow",
      env: { ...process.env, HOME: home },
      args: [`--host-resolver-rules=MAP ${name} 127.0.0.1`],
    },
  );
  return { context, page: context.pages()[0] };
};

const trustAuthority = (home: string, file: string) => {
  const store = join(home, ".pki/nssdb");
  mkdirSync(store, { recursive: true });
  execFileSync("certutil", [
    "-d",
    `sql:${store}`,
    "-A",
    "-t",
    "C,,",
    "-n",
    "ours",
    "-i",
    file,
  ]);
};

test("from the printed code to an installed app that starts without its server", async () => {
  test.skip(process.platform !== "linux", "Elsewhere, trust is the system's");
  const env = { ...emptyHome(), WORKERS: "1", SHOW_TOKEN: "1" };
  const server = await startServer(env, ["--phone"]);
  const [, link, token] = await server.printed(/Phone: +(\S+token=(\S+))/);
  const home = temporaryFolder();
  let { context, page } = await openPhone(home);

  try {
    await page.goto(link);
    await expect(page.getByText("search for “CA certificate”")).toBeVisible();
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    const downloading = page.waitForEvent("download");
    await page.getByRole("link", { name: "Download the Certificate" }).click();
    await (await downloading).saveAs(join(home, "authority.crt"));
    await expect(
      page.goto(`https://${name}:${new URL(link).port}`),
    ).rejects.toThrow("ERR_CERT_AUTHORITY_INVALID");
    await context.close();

    trustAuthority(home, join(home, "authority.crt"));
    ({ context, page } = await openPhone(home));
    const inTheClear: string[] = [];
    page.on("request", (request) => {
      if (request.url().startsWith("http:"))
        inTheClear.push(
          request.url().split("#")[0],
          ...Object.values(request.headers()),
        );
    });
    const app = drive(page);
    await page.goto(link);
    await page.getByRole("link", { name: "Open the App" }).waitFor();
    await page.getByRole("link", { name: "Open the App" }).click();
    await app.button("Use Server").click();
    await expect(
      page.getByRole("dialog", { name: "Install the app" }),
    ).toBeVisible();
    await app.button("Later").click();
    expect(new URL(page.url())).toMatchObject({
      protocol: "https:",
      hostname: name,
    });
    expect(inTheClear.join()).not.toContain(token);

    const session = await context.newCDPSession(page);
    expect(await session.send("Page.getInstallabilityErrors")).toEqual({
      installabilityErrors: [],
    });
    await untilControlled(page);
    await install(page);
    await app.write({ "note.png": await drawText("Back at noon") });
    await page.reload();
    await app.run("note.png", "Extract Text");
    await expect(textPane(page)).toContainText("Back at noon");

    await server.stop();
    await session.send("Network.clearBrowserCache");
    await context.close();
    ({ context, page } = await openPhone(home));
    await page.goto(`https://${name}:${new URL(link).port}`);
    await drive(page).run("note.png", "Image to PDF");
    await expect(drive(page).row("note.pdf")).toBeVisible();
  } finally {
    await context.close();
    await server.stop();
  }
});
