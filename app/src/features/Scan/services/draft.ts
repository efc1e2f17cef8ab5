import { readAll } from "@right-click/workbench/bytes";
import { t } from "i18next";
import { queryClient } from "@/common/queryClient";
import { showError, showToast, showUndoToast } from "@/common/toast/toast";
import { photoQuery } from "@/features/Scan/services/preparePage";
import { discardPhotos, loadPhoto } from "@/files/camera";
import { holdPhoto, releaseAllPhotos } from "@/files/heldPhotos";
import { navigate } from "@/navigation/navigate";
import { scanDraft, type ScanPage } from "@/storage/scanDraft";
import { useUnreadableKeys } from "@/storage/storedValue";
import { runTask } from "@/workbench/runTask";

const changePages = (change: (pages: ScanPage[]) => ScanPage[]) =>
  scanDraft.update((draft) => ({ ...draft, pages: change(draft.pages) }));

const without = (pages: ScanPage[], { id }: ScanPage) =>
  pages.filter((page) => page.id !== id);

export const movePage = (index: number, page: ScanPage) =>
  changePages((pages) => {
    const others = without(pages, page);
    return [...others.slice(0, index), page, ...others.slice(index)];
  });

export const replacePage = ({ id }: ScanPage, page: ScanPage) =>
  changePages((pages) =>
    pages.map((other) => (other.id === id ? page : other)),
  );

export const removePage = async (index: number, page: ScanPage) => {
  await changePages((pages) => without(pages, page));
  showUndoToast(
    t("scan.removed", { number: index + 1 }),
    () =>
      // Saving or discarding the scan takes the removed photos with it.
      queryClient.getQueryData(photoQuery(page.id).queryKey) &&
      movePage(index, page),
  );
};

/** A picture that cannot be opened is refused here, before it is a page. */
const takeIn = async (uri: string): Promise<ScanPage> => {
  const source = await loadPhoto(uri);
  const photo = await runTask("inspectPhoto", { source });
  const id = await holdPhoto(await readAll(source));
  queryClient.setQueryData(photoQuery(id).queryKey, photo);
  return { id };
};

/** Adds the picker's photos at the end, or in place of a page. Gives the last one's id. */
export const addPhotos = async (
  uris: string[],
  folder: string,
  replaced?: ScanPage,
) => {
  let last: string | undefined;
  for (const uri of uris) {
    const page = await takeIn(uri).catch(showError);
    await discardPhotos([uri]);
    if (!page) continue;
    if (replaced) await replacePage(replaced, page);
    else
      await scanDraft.update((draft) => ({
        ...draft,
        folder,
        pages: [...draft.pages, page],
      }));
    last = page.id;
  }
  return last;
};

/** Forgets the pages. The photos go once no page is left, which another tab may have added. */
export const dropPages = async (pages: ScanPage[]) => {
  await changePages((all) => pages.reduce(without, all));
  if (scanDraft.get().pages.length > 0) return;
  queryClient.removeQueries({ queryKey: ["scan"] });
  await releaseAllPhotos();
};

/** At the start: offers a scan that was left, or else clears away the photos of pages that were removed. */
export const offerUnsavedScan = async () => {
  const { pages, folder } = scanDraft.get();
  if (useUnreadableKeys.getState().length > 0) return;
  if (pages.length === 0) return releaseAllPhotos();
  showToast(t("scan.waiting"), {
    label: t("scan.open"),
    run: () => navigate("Scan", { folder }),
  });
};
