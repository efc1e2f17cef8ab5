import { skipToken, useQuery } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { useMemo } from "react";
import { useStore } from "zustand";
import { stopIfCancelled } from "@/files/task";
import { standUpright } from "@/text/reading/pageGeometry";
import type { Reading } from "@/text/reading/reading";
import { usePage } from "@/text/result/hooks/usePage";

const FITTED_PIXELS = 3_000_000;
const ZOOMED_PIXELS = 12_000_000;

const drawing = new Mutex();

/** One at a time, so that the pages which a quick scroll passes are never drawn. */
export const drawInTurn = <Result>(
  signal: AbortSignal,
  draw: () => Promise<Result>,
  priority = 0,
) =>
  drawing.runExclusive(() => {
    stopIfCancelled(signal);
    return draw();
  }, priority);

/** A page's picture and its words, both turned so that the text stands up. */
export const usePagePicture = (
  reading: Reading,
  number: number,
  isZoomed = false,
) => {
  const { summary, page } = usePage(reading, number);
  const isUnlocked = useStore(
    reading.state,
    ({ password }) => password !== undefined,
  );
  const rotation = page?.rotation ?? 0;
  const upright = useMemo(
    () => (page?.width ? standUpright(page) : undefined),
    [page],
  );

  const useDrawing = (pixels: number, isWanted: boolean) =>
    useQuery({
      queryKey: [
        "ocrPicture",
        reading.id,
        number,
        rotation,
        pixels,
        isUnlocked,
      ],
      queryFn: isWanted
        ? async ({ signal }) => {
            const { show } = await reading.open();
            return drawInTurn(signal, () => show(number, pixels, rotation));
          }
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
    error: fitted.error,
  };
};
