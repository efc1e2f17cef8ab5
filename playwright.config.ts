import { defineConfig } from "@playwright/test";
import { testModelsDir } from "./scripts/paths";
import { findLightBrowser } from "./scripts/systemPrograms";

const port = process.env.E2E_PORT ?? "4400";
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    locale: "en-US",
    // It would store the whole app in each journey. Those that need it allow it.
    serviceWorkers: "block",
    hasTouch: true,
    viewport: { width: 390, height: 844 },
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findLightBrowser() },
  },
  webServer: {
    command: "npm run serve",
    url: `${baseURL}/health`,
    timeout: 180_000,
    env: {
      HOST: "127.0.0.1",
      PORT: port,
      MODELS_DIR: testModelsDir,
      WORKERS: "2",
    },
  },
});
