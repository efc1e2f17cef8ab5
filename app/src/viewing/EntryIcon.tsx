import { Image, StyleSheet, View } from "react-native";
import type { AppColors } from "@/assets/themes";
import { Icon, type IconName } from "@/common/components/Icon";
import { useAppTheme } from "@/context/useAppTheme";
import { type FileKind, kindOf } from "@/files/fileKinds";
import type { FileEntry } from "@/files/types";
import { folderIconOf } from "@/viewing/folderIcons";
import { useThumbnail } from "@/viewing/useThumbnail";

interface EntryIconProps {
  entry: FileEntry;
  size: number;
}

type Ink = Exclude<keyof AppColors, "elevation">;

const looks: Record<Exclude<FileKind, "folder">, [IconName, Ink]> = {
  image: ["image-outline", "primary"],
  pdf: ["file-pdf-box", "error"],
  document: ["file-document-outline", "info"],
  sheet: ["table", "success"],
  slides: ["presentation", "warning"],
  archive: ["zip-box-outline", "warning"],
  code: ["code-braces", "info"],
  text: ["text", "onSurfaceVariant"],
  audio: ["music-note", "primary"],
  video: ["play-box-outline", "error"],
  other: ["file-outline", "onSurfaceVariant"],
};

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  thumbnail: { borderWidth: 1 },
  page: { aspectRatio: 0.74, borderRadius: 4 },
});

/** A folder in its own icon, or a file's thumbnail, or the icon of its kind. */
export const EntryIcon = ({ entry, size }: EntryIconProps) => {
  const { colors } = useAppTheme();
  const uri = useThumbnail(entry);
  const kind = kindOf(entry);
  const borderRadius = Math.min(14, size / 4);
  const square = { width: size, height: size, borderRadius };

  if (kind === "folder")
    return (
      <View aria-hidden style={[styles.tile, square]}>
        <Icon
          name={folderIconOf(entry.iconId)}
          size={size}
          color={colors.tertiary}
        />
      </View>
    );

  if (uri)
    return (
      <View aria-hidden style={[styles.tile, square]}>
        <Image
          source={{ uri }}
          style={[
            kind === "pdf" ? [styles.page, { height: size }] : square,
            styles.thumbnail,
            { borderColor: colors.outlineVariant },
          ]}
        />
      </View>
    );

  const [icon, ink] = looks[kind];
  return (
    <View
      aria-hidden
      style={[styles.tile, square, { backgroundColor: `${colors[ink]}1a` }]}
    >
      <Icon name={icon} size={Math.min(44, size * 0.55)} color={colors[ink]} />
    </View>
  );
};
