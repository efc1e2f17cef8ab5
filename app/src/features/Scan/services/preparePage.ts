import type { Cleaning } from "@right-click/common/api/ocr";
import type { PageLayout } from "@right-click/common/page/layout";
import type { Quad } from "@right-click/common/page/words";
import { concatBytes } from "@right-click/common/pictures/binary";
import { type Bytes, bytesSource } from "@right-click/workbench/bytes";
import { queryOptions } from "@tanstack/react-query";
import { Semaphore } from "async-mutex";
import { t } from "i18next";
import range from "lodash/range";
import { queryClient } from "@/common/queryClient";
import { photoSource } from "@/files/camera";
import { heldPhotoPath } from "@/files/heldPhotos";
import { withLifetime } from "@/files/task";
import { isRemoteError, RemoteError } from "@/remote/errors";
import { usualPaper } from "@/remote/paper";
import { remoteTools } from "@/remote/remoteTools";
import type { ScanLook, ScanPage } from "@/storage/scanDraft";
import { standUpright } from "@/text/reading/pageGeometry";
import { fileSource } from "@/workbench/fileSource";
import { openTask, runTask } from "@/workbench/runTask";

/** What one photo becomes. An open book gives two pages. */
export interface Prepared {
  pdf: Bytes;
  layouts: PageLayout[];
  corners: Quad;
  /** Why the server had no part in it, so that it is only cropped. */
  problem?: RemoteError;
}

const PREVIEW_PIXELS = 2_000_000;
const KEPT = {
  staleTime: Infinity,
  gcTime: 600_000,
  structuralSharing: false,
} as const;

/** Each call is answered well within its time limit, however many photos wait. */
const turns = new Semaphore(2);

const heldSource = async (id: string) => ({
  ...(await fileSource(heldPhotoPath(id))),
  name: t("scan.photo"),
});

/** The photo's preview, and the corners that the device finds by itself. */
export const photoQuery = (id: string) =>
  queryOptions({
    ...KEPT,
    queryKey: ["scan", "photo", id],
    queryFn: async () =>
      runTask("inspectPhoto", { source: await heldSource(id) }),
  });

const clean = async (
  { id, corners }: ScanPage,
  look: Cleaning,
  signal: AbortSignal,
): Promise<Prepared> => {
  const { cleaned, layout } = await remoteTools.ocr(
    heldPhotoPath(id),
    { signal },
    {
      clean: look,
      paper: usualPaper(),
      layout: "true",
      corners: corners
        ?.flat()
        .map((share) => share.toFixed(4))
        .join(","),
    },
  );
  if (!cleaned?.corners[0] || !layout) throw new RemoteError("notOurServer");
  const pdf = Uint8Array.from(atob(cleaned.pdf), (byte) => byte.charCodeAt(0));
  return { pdf, layouts: layout, corners: cleaned.corners[0] };
};

/** Crops the photo on the device. Its text is read unless there is a `problem` with the server. */
const crop = async (
  page: ScanPage,
  signal: AbortSignal,
  problem?: RemoteError,
): Promise<Prepared> => {
  const corners =
    page.corners ?? (await queryClient.fetchQuery(photoQuery(page.id))).corners;
  const { jpeg, ...size } = await runTask(
    "flattenPage",
    { source: await heldSource(page.id), corners },
    signal,
  );
  const read = problem
    ? undefined
    : await remoteTools.ocr(jpeg, { signal }, { layout: "true" });
  const pages = read?.layout ?? [
    { number: 1, ...size, rotation: 0, blocks: [] },
  ];
  const chunks: Bytes[] = [];
  const write = async (chunk: Bytes) => void chunks.push(chunk);
  const sources = [photoSource(jpeg)];
  await runTask(
    "makeSearchablePdf",
    { sources, pages, isUpright: true, write },
    signal,
  );
  return {
    pdf: concatBytes(chunks),
    layouts: pages.map(standUpright),
    corners,
    problem,
  };
};

export const pdfSourceOf = ({ pdf }: Prepared) => bytesSource("scan.pdf", pdf);

const prepare = async (page: ScanPage, look: ScanLook, signal: AbortSignal) => {
  const prepared = await (
    look === "original" ? crop(page, signal) : clean(page, look, signal)
  ).catch((error: unknown) =>
    isRemoteError(error) ? crop(page, signal, error) : Promise.reject(error),
  );
  // Drawn from the PDF itself, so that what is shown is what is saved.
  const { pageCount, show } = await openTask(
    "openPagedFile",
    { source: pdfSourceOf(prepared) },
    signal,
  );
  const previews = await Promise.all(
    range(pageCount).map((index) => show(index + 1, PREVIEW_PIXELS, 0)),
  );
  return { ...prepared, previews };
};

export const pageQuery = (page: ScanPage, look: ScanLook) =>
  queryOptions({
    ...KEPT,
    queryKey: ["scan", "page", page, look],
    queryFn: ({ signal }) =>
      turns.runExclusive(() =>
        withLifetime(signal, (lifetime) => prepare(page, look, lifetime)),
      ),
  });
