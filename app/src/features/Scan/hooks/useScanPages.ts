import type { Quad } from "@right-click/common/page/words";
import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { useState } from "react";
import { showError, showUndoToast } from "@/common/toast/toast";
import { type ScanPage, toScanPage } from "@/features/Scan/services/photos";

export type ScanPages = ReturnType<typeof useScanPages>;

interface Capture {
  pick: () => Promise<string[]>;
  /** The page that the photo replaces. Without one, photos go at the end. */
  replaced?: ScanPage;
}

const insertAt = (pages: ScanPage[], index: number, page: ScanPage) => [
  ...pages.slice(0, index),
  page,
  ...pages.slice(index),
];

const without = (pages: ScanPage[], page: ScanPage) =>
  pages.filter(({ uri }) => uri !== page.uri);

/** The pages of a scan in their order, and the one that is being adjusted. */
export const useScanPages = () => {
  const [pages, setPages] = useState<ScanPage[]>([]);
  const [chosenUri, choose] = useState<string>();
  /** Every photo that was picked, those removed or retaken included. */
  const [picked] = useState<string[]>([]);
  const current = pages.find(({ uri }) => uri === chosenUri) ?? pages.at(-1);
  const index = current ? pages.indexOf(current) : -1;

  const replace = (old: ScanPage, page: ScanPage) =>
    setPages((all) =>
      all.map((other) => (other.uri === old.uri ? page : other)),
    );

  const { mutate: capture, isPending: isCapturing } = useMutation({
    onError: showError,
    mutationFn: async ({ pick, replaced }: Capture) => {
      const uris = await pick();
      picked.push(...uris);
      for (const uri of uris) {
        const page = await toScanPage(uri).catch(showError);
        if (!page) continue;
        if (replaced) replace(replaced, page);
        else setPages((all) => [...all, page]);
        choose(uri);
      }
    },
  });

  return {
    pages,
    picked,
    current,
    index,
    isCapturing,
    capture,
    choose,
    setCorners: (page: ScanPage, corners: Quad) =>
      replace(page, { ...page, corners }),
    move: (page: ScanPage, step: number) => {
      choose(page.uri);
      setPages(insertAt(without(pages, page), index + step, page));
    },
    remove: (page: ScanPage) => {
      setPages(without(pages, page));
      showUndoToast(t("scan.removed", { number: index + 1 }), () =>
        setPages((all) => insertAt(all, index, page)),
      );
    },
  };
};
