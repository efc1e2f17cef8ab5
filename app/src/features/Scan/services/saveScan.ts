import type { PageLayout } from "@right-click/common/page/layout";
import type { ByteSource } from "@right-click/workbench/bytes";
import dayjs from "dayjs";
import { t } from "i18next";
import type { ScanPage } from "@/features/Scan/services/photos";
import { loadPhoto, photoSource } from "@/files/camera";
import { saveFile } from "@/files/output";
import { inParallel } from "@/files/task";
import type { Task } from "@/files/types";
import { remoteTools } from "@/remote/remoteTools";
import { withReading } from "@/text/reading/holdReading";
import { standUpright } from "@/text/reading/pageGeometry";
import { LANES, readPart } from "@/text/reading/scheduler";
import { runTask } from "@/workbench/runTask";

interface Scan {
  pages: ScanPage[];
  folder: string;
  /** Off when there is no server to ask, so that the pages are not lost. */
  isSearchable: boolean;
}

const preparePage = async (
  { uri, corners }: ScanPage,
  number: number,
  isSearchable: boolean,
  signal: AbortSignal,
) => {
  const { jpeg, ...size } = await runTask(
    "flattenPage",
    { source: await loadPhoto(uri), corners },
    signal,
  );
  const [layout]: PageLayout[] = isSearchable
    ? await readPart(
        { numbers: [number], upload: jpeg, size: jpeg.length },
        signal,
      )
    : [{ number, ...size, rotation: 0, blocks: [] }];
  return { layout, source: photoSource(jpeg) };
};

/** Gives the work of flattening, reading and saving a scan. Run again, it does only what is left. */
export const prepareSaving = ({ pages, folder, isSearchable }: Scan) => {
  const layouts: PageLayout[] = [];
  const sources: ByteSource[] = [];

  return async ({ signal, onProgress }: Required<Task>) => {
    const health = isSearchable ? await remoteTools.check() : undefined;
    const queue = [...pages.keys()].filter((index) => !layouts[index]);
    await inParallel(queue, LANES, { signal }, async (index) => {
      const prepared = await preparePage(
        pages[index],
        index + 1,
        isSearchable,
        signal,
      );
      [layouts[index], sources[index]] = [prepared.layout, prepared.source];
      onProgress(layouts.filter(Boolean).length / (pages.length + 1));
    });

    const path = await saveFile(
      folder,
      `${t("scan.fileName", { date: dayjs().format("YYYY-MM-DD") })}.pdf`,
      (write) =>
        runTask(
          "makeSearchablePdf",
          { sources, pages: layouts, isUpright: true, write },
          signal,
        ),
      { signal },
    );
    if (!health) return path;

    // Kept like any reading, so that the Browser's search finds the scan at once.
    await withReading(path, undefined, ({ save }) =>
      save(layouts.map(standUpright), {
        pageCount: layouts.length,
        engine: health.engine,
      }),
    );
    return path;
  };
};
