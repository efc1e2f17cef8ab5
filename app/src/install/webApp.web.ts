import { t } from "i18next";
import { Workbox } from "workbox-window";
import { create } from "zustand";
import { startJob } from "@/jobs/jobs";
import { keepAllTools, missingTools } from "@/workbench/host/toolCache";
import type { WebApp } from "./webApp";

const isInstalled = matchMedia("(display-mode: standalone)").matches;

export const useWebApp = create<WebApp>(() => ({ canInstall: !isInstalled }));

const prepareForOffline = async () => {
  if ((await missingTools()).length === 0) return;
  startJob({
    kind: "tools",
    title: t("install.downloading"),
    inputs: [],
    run: (task) =>
      keepAllTools(task).catch((cause: unknown) => {
        throw new Error(t("install.downloadFailed"), { cause });
      }),
  });
};

// Chrome may announce this before the first screen is up.
addEventListener("beforeinstallprompt", (event) => {
  event.preventDefault();
  const install = () => {
    useWebApp.setState({ install: undefined });
    return (event as Event & { prompt: () => Promise<unknown> }).prompt();
  };
  useWebApp.setState({ install });
});

addEventListener("appinstalled", () => {
  useWebApp.setState({ canInstall: false });
  void prepareForOffline();
});

const watchForUpdates = async () => {
  const worker = new Workbox("/serviceWorker.js");
  const reload = () => location.reload();
  const update = () => {
    worker.addEventListener("controlling", reload);
    worker.messageSkipWaiting();
  };
  worker.addEventListener("waiting", () => {
    useWebApp.setState({ update });
    // Another tab may take the update first.
    worker.addEventListener("controlling", () =>
      useWebApp.setState({ update: reload }),
    );
  });
  await worker.register();
  // An installed app is seldom loaded afresh, and its server is often away.
  addEventListener("focus", () => Promise.allSettled([worker.update()]));
};

export const startWebApp = async () => {
  if (isInstalled) await prepareForOffline();
  // A private window may refuse a service worker, and the app runs without one.
  if (!__DEV__) await Promise.allSettled([watchForUpdates()]);
};
