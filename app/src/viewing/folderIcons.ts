import type { IconName } from "@/common/components/Icon";

/** By the id that is stored, so a glyph can change but an id never does. */
export const folderIcons = {
  star: "folder-star",
  heart: "folder-heart",
  home: "folder-home",
  people: "folder-account",
  documents: "folder-text",
  pictures: "folder-image",
  music: "folder-music",
  videos: "folder-play",
  downloads: "folder-download",
  code: "folder-cog",
  archive: "folder-zip",
  private: "folder-key",
} as const satisfies Record<string, IconName>;

export type FolderIconId = keyof typeof folderIcons;

export const folderIconOf = (iconId: string | null): IconName =>
  folderIcons[iconId as FolderIconId] ?? "folder";
