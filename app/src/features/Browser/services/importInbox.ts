import { startImport } from "@/commands/importing";
import { importFiles } from "@/files/importFiles";
import { WORKSPACE } from "@/files/paths";
import { exclusively } from "@/storage/mutex";
import { INBOX_CACHE } from "../../../../workers/cacheNames";

const nameOf = ({ url }: Request) =>
  new URL(url).searchParams.get("name") ?? "";

/** Imports what was shared to the installed web app. It waits there until it is saved. */
export const importInbox = async () => {
  const inbox = await caches.open(INBOX_CACHE);
  startImport((await inbox.keys()).map(nameOf), (task) =>
    // Every tab that starts looks here.
    exclusively("inbox", async () => {
      const requests = await inbox.keys();
      const forget = () =>
        Promise.all(requests.map((key) => inbox.delete(key)));
      const files = [];
      for (const request of requests) {
        const data = await (await inbox.match(request))?.blob();
        if (data) files.push({ name: nameOf(request), data });
      }
      await importFiles(files, WORKSPACE, task).catch(
        async (error: unknown) => {
          if (task.signal?.aborted) await forget();
          throw error;
        },
      );
      await forget();
    }),
  );
};
