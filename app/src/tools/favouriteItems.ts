import { t } from "i18next";
import countBy from "lodash/countBy";
import { Linking } from "react-native";
import { showToast } from "@/common/toast/toast";
import { type FileChange, followPath } from "@/files/changes";
import { isInTrash, nameOf, rootOf } from "@/files/paths";
import { exists } from "@/files/read";
import { shareFiles } from "@/files/share";
import { displayPath, listSources } from "@/files/sources";
import type { FileEntry } from "@/files/types";
import { showFolder } from "@/navigation/browserStore";
import { pickFiles } from "@/picking/pick";
import {
  type Favourite,
  favouriteMoves,
  favourites,
} from "@/storage/favourites";

const LINK = /^[a-z][a-z\d+.-]*:\S*$/i;
/** These would run in the web app itself, or open the device's own files. */
const OWN_SCHEME = /^(about|blob|content|data|file|filesystem|javascript):/i;

export const favouriteIcons = {
  folder: "folder-star-outline",
  app: "open-in-app",
} as const;

export const isAppLink = (link: string) =>
  LINK.test(link) && !OWN_SCHEME.test(link);

type Moves = ReturnType<typeof favouriteMoves.get>;

const placeOf = ({ id, target }: Favourite, moves: Moves) => {
  const move = moves[id];
  return move?.target === target ? move.now : target;
};

/** A folder in the trash is left out, and keeps its favourite for when it is restored. */
const asFoundHere = (all: Favourite[], moves: Moves) => {
  const here = all.flatMap((favourite) => {
    if (favourite.kind === "app") return favourite;
    const target = placeOf(favourite, moves);
    if (target === null || isInTrash(target)) return [];
    const isRenamed = nameOf(target) !== nameOf(favourite.target);
    return {
      ...favourite,
      target,
      label: isRenamed ? nameOf(target) : favourite.label,
    };
  });
  const uses = countBy(here, "label");
  return here.map((favourite) =>
    favourite.kind === "folder" && uses[favourite.label] > 1
      ? { ...favourite, label: displayPath(favourite.target) }
      : favourite,
  );
};

export const listFavourites = () =>
  asFoundHere(favourites.all(), favouriteMoves.get());

export const useFavourites = () =>
  asFoundHere(
    favourites.useAll(),
    favouriteMoves.use((moves) => moves),
  );

export const isFavouriteFolder = (path: string) =>
  listFavourites().some(({ target }) => target === path);

export const addFavouriteFolders = async (paths: string[]) => {
  await favourites.save(
    ...paths
      .filter((path) => !isFavouriteFolder(path))
      .map((target) => ({
        kind: "folder" as const,
        label: nameOf(displayPath(target)),
        target,
      })),
  );
  showToast(t("favourites.added"));
};

/** A source whose grant has lapsed opens on its Grant Access card. */
const openFolder = async ({ label, target }: Favourite) => {
  const source = listSources().find(({ root }) => root === rootOf(target));
  if (!source || (source.access === "granted" && !(await exists(target)))) {
    throw new Error(t("favourites.folderMissing", { name: label }));
  }
  showFolder(target);
};

const openLink = async ({ label, target }: Favourite) => {
  const failure = new Error(t("favourites.notOpened", { name: label }));
  if (!isAppLink(target)) throw failure;
  await Linking.openURL(target).catch(() => Promise.reject(failure));
};

/** The share sheet needs a file: the selected one, or else one that the user picks. */
const openShareSheet = async (selected: FileEntry[]) => {
  const isOneFile = selected.length === 1 && !selected[0].isDir;
  const file = (isOneFile ? selected : await pickFiles()).at(0);
  if (file) await shareFiles([file.path]);
};

export const openFavourite = (
  favourite: Favourite,
  selected: FileEntry[] = [],
) => {
  if (favourite.kind === "folder") return openFolder(favourite);
  return favourite.target ? openLink(favourite) : openShareSheet(selected);
};

/** Keeps each favourite on its folder through renames, moves and deletions. */
export const followFavourites = async (
  changes: FileChange[],
  eventId?: string,
) => {
  const moves = favouriteMoves.get();
  const moved = favourites.all().flatMap((favourite) => {
    const place = favourite.kind === "folder" && placeOf(favourite, moves);
    const now = place ? followPath(place, changes) : null;
    return place && now !== place
      ? [[favourite.id, { target: favourite.target, now }] as const]
      : [];
  });
  if (moved.length === 0) return;
  await favouriteMoves.update(
    (all) => ({ ...all, ...Object.fromEntries(moved) }),
    eventId,
  );
};
