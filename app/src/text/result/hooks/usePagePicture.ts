import { skipToken, useQuery } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { stopIfCancelled } from "@/files/task";
import { standUpright } from "@/text/reading/pageGeometry";
import type { Reading } from "@/text/reading/reading";
import { usePage } from "@/text/result/hooks/usePage";
import { fileSource } from "@/workbench/fileSource";
import { openTask } from "@/workbench/runTask";
import { useOpenTask } from "@/workbench/useOpenTask";

const FITTED_PIXELS = 3_000_000;
const ZOOMED_PIXELS = 12_000_000;

const drawing = new Mutex();

export type Pictures = ReturnType<typeof usePictures>;

/** Keeps the file open for drawing its pages. The job asks for its password, if any. */
export const usePictures = (reading: Reading) => {
  const password = useStore(reading.state, (state) => state.password);
  const open = useCallback(
    async (path: string, signal: AbortSignal) => {
      const askPassword = async (wasWrong: boolean) =>
        wasWrong ? null : (password ?? null);
      return openTask(
        "openPagedFile",
        { source: { ...(await fileSource(path)), askPassword } },
        signal,
      );
    },
    [password],
  );
  return { reading, ...useOpenTask(reading.file.path, open) };
};

/** A page's picture and its words, both turned so that the text stands up. */
export const usePagePicture = (
  { reading, data: file, error }: Pictures,
  number: number,
  isZoomed = false,
) => {
  const { summary, page } = usePage(reading, number);
  const rotation = page?.rotation ?? 0;
  const upright = useMemo(
    () => (page?.width ? standUpright(page) : undefined),
    [page],
  );

  const useDrawing = (pixels: number, isWanted: boolean) =>
    useQuery({
      queryKey: ["ocrPicture", reading.id, number, rotation, pixels],
      // In turn, so that the pages which a quick scroll passes are never drawn.
      queryFn:
        file && isWanted
          ? ({ signal }) =>
              drawing.runExclusive(() => {
                stopIfCancelled(signal);
                return file.show(number, pixels, rotation);
              })
          : skipToken,
      staleTime: Infinity,
      gcTime: 3000,
    });
  const fitted = useDrawing(FITTED_PIXELS, !summary || page !== undefined);
  const zoomed = useDrawing(ZOOMED_PIXELS, isZoomed);

  return {
    page: upright,
    picture: fitted.data,
    sharpUri: zoomed.data?.uri,
    error: error ?? fitted.error,
  };
};
