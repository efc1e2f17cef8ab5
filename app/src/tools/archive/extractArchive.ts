import { t } from "i18next";
import sumBy from "lodash/sumBy";
import truncate from "lodash/truncate";
import { prompt } from "@/common/dialogs/prompt";
import { describeSaved } from "@/common/format";
import { showToast } from "@/common/toast/toast";
import { isFileError } from "@/files/errors";
import { COPIES_AT_ONCE } from "@/files/moves/trees";
import { saveFolder } from "@/files/output";
import { nameOf, parentOf } from "@/files/paths";
import { inParallel, withLifetime } from "@/files/task";
import type { ByteStream, FileEntry, Task } from "@/files/types";
import { evenIfMoved } from "@/jobs/evenIfMoved";
import { startJob } from "@/jobs/jobs";
import { planExtraction } from "@/tools/archive/planExtraction";
import { fileSource } from "@/workbench/fileSource";
import { openTask, type TaskResult } from "@/workbench/runTask";

type OpenZip = TaskResult<"openZip">;

const askPassword = (name: string, zip: OpenZip) =>
  prompt({
    title: t("workbench.password.title", { name }),
    label: t("workbench.password.label"),
    isSecret: true,
    submit: async (password) => {
      if (password && (await zip.accepts(password))) return;
      throw new Error(t("workbench.errors.wrongPassword", { name }));
    },
  });

/** Gives the new folder's path and the links left out, or null if the user gives no password. */
const extractBeside = async (
  path: string,
  { signal, onProgress }: Required<Task>,
) => {
  const name = nameOf(path);
  const asDamage = (cause: unknown): never => {
    if (isFileError(cause)) throw cause;
    throw new Error(t("archive.damaged", { name }), { cause });
  };

  const source = await fileSource(path);
  const zip = await openTask("openZip", { source }, signal).catch(asDamage);
  const plan = planExtraction(name, zip.entries);
  const password = zip.needsPassword ? await askPassword(name, zip) : "";
  if (password === null) return null;

  const total = sumBy(plan.files, "size") || 1;
  let done = 0;
  const contentOf =
    (index: number): ByteStream =>
    (write) =>
      zip
        .extract(index, password, (bytes) => {
          onProgress((done += bytes.length) / total);
          return write(bytes);
        })
        .catch(asDamage);

  const saved = await saveFolder(
    parentOf(path),
    plan.name,
    async ({ addFolder, addFile }) => {
      for (const folder of plan.folders) await addFolder(folder);
      await inParallel(plan.files, COPIES_AT_ONCE, { signal }, (file) =>
        addFile(
          file.path,
          contentOf(file.index),
          zip.entries[file.index].modifiedMs,
        ),
      );
    },
    { signal },
  );
  const links = zip.entries
    .filter(({ isLink }) => isLink)
    .map((link) => link.path);
  return { saved: describeSaved([saved]), links };
};

const describeLinks = (links: string[]) =>
  t("archive.linksLeft", {
    count: links.length,
    names: truncate(links.join(", "), { length: 300 }),
  });

/** Unpacks a ZIP into a new folder beside it, whole or not at all, as a job. */
export const extractArchive = (archive: FileEntry) =>
  startJob({
    kind: "extract",
    title: t("archive.extracting", { name: archive.name }),
    inputs: [archive.path],
    settings: [],
    run: (task) =>
      evenIfMoved(task.inputs, ([path]) =>
        withLifetime(task.signal, (signal) =>
          extractBeside(path, { ...task, signal }),
        ),
      ),
    report: (result) =>
      result?.links.length
        ? `${result.saved}\n${describeLinks(result.links)}`
        : undefined,
    onDone: (result) => {
      if (result?.links.length === 0) showToast(result.saved);
    },
  });
