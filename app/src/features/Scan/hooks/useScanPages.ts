import { useMutation, useQueries } from "@tanstack/react-query";
import { useState } from "react";
import { showError } from "@/common/toast/toast";
import { addPhotos } from "@/features/Scan/services/draft";
import { pageQuery, photoQuery } from "@/features/Scan/services/preparePage";
import { scanDraft, type ScanPage } from "@/storage/scanDraft";

export type ScanPages = ReturnType<typeof useScanPages>;
export type ShownPage = ScanPages["pages"][number];

interface Capture {
  pick: () => Promise<string[]>;
  /** The page that the photo replaces. Without one, photos go at the end. */
  replaced?: ScanPage;
}

/** The pages of the scan in hand, each with its photo and what that becomes, and the one that is shown. */
export const useScanPages = (folder: string) => {
  const draft = scanDraft.use((value) => value);
  const [chosenId, choose] = useState<string>();
  const photos = useQueries({
    queries: draft.pages.map(({ id }) => photoQuery(id)),
  });
  const results = useQueries({
    queries: draft.pages.map((page) => pageQuery(page, draft.look)),
  });
  const pages = draft.pages.map((page, index) => ({
    page,
    index,
    photo: photos[index].data,
    result: results[index],
  }));

  const { mutate: capture, isPending: isCapturing } = useMutation({
    mutationFn: async ({ pick, replaced }: Capture) =>
      addPhotos(await pick(), folder, replaced),
    onSuccess: (id) => id && choose(id),
    onError: showError,
  });

  return {
    pages,
    look: draft.look,
    current: pages.find(({ page }) => page.id === chosenId) ?? pages.at(-1),
    choose,
    capture,
    isCapturing,
  };
};
