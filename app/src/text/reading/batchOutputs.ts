import { t } from "i18next";
import { runOperation } from "@/commands/operations";
import { describeSaved } from "@/common/format";
import { showToast } from "@/common/toast/toast";
import {
  ancestorsOf,
  isInTrash,
  isRoot,
  isWithin,
  nameOf,
  parentOf,
} from "@/files/paths";
import { trashItems } from "@/files/trash";
import { startJob } from "@/jobs/jobs";
import { documentAt } from "@/text/kept/keptText";
import type { Batch } from "@/text/reading/batch";
import { copyOf } from "@/text/reading/goals";
import { type JointFormat, saveTogether } from "@/text/reading/outputs";
import { shareButton } from "@/text/reading/report";

const doneIn = ({ state }: Batch) =>
  state
    .getState()
    .files.flatMap(({ path, status }) =>
      status === "done" && !isInTrash(path) ? path : [],
    );

/** A protected file has no kept text, and so never goes into an open file. */
export const joinableIn = (batch: Batch) =>
  doneIn(batch).filter((path) => documentAt(path)?.revision);

/** The files that have a whole searchable copy. */
export const originalsIn = (batch: Batch) =>
  doneIn(batch).filter((path) => copyOf(documentAt(path)?.id));

export const trashOriginals = (batch: Batch) => {
  const paths = originalsIn(batch);
  runOperation("delete", paths, (task) => trashItems(paths, task));
};

/** Saves the batch's text as one file, named after the folder that holds it all. */
export const saveAll = (batch: Batch, format: JointFormat) => {
  const paths = joinableIn(batch);
  const top =
    ancestorsOf(parentOf(paths[0]))
      .reverse()
      .find((folder) => paths.every((path) => isWithin(path, folder))) ??
    parentOf(paths[0]);
  const files = paths.map((path) => ({
    path,
    name: isWithin(path, top) ? path.slice(top.length + 1) : nameOf(path),
  }));
  const place = {
    folder: batch.folder ?? top,
    stem: isRoot(top) ? t("ocr.text") : nameOf(top),
  };
  const count = batch.paths().length - paths.length;
  const incomplete = paths.filter((path) => documentAt(path)?.isPartial).length;
  const notes = [
    ...(count > 0 ? [t("ocr.batch.leftOut", { count })] : []),
    ...(incomplete > 0
      ? [t("ocr.batch.incomplete", { count: incomplete })]
      : []),
  ];
  startJob({
    kind: "export",
    title: t("ocr.exporting", { count: paths.length, name: nameOf(paths[0]) }),
    inputs: paths,
    settings: [format],
    run: (task) => saveTogether(files, place, format, task),
    onDone: (saved) =>
      showToast(
        [describeSaved([saved]), ...notes].join(". "),
        shareButton(saved),
      ),
  });
};
