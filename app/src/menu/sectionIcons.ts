import type { IconName } from "@/common/components/Icon";
import type { MenuSection } from "@/menu/menu";

export const sectionIcons: Record<MenuSection, IconName> = {
  pinned: "pin-outline",
  file: "file-outline",
  image: "image-outline",
  convert: "swap-horizontal",
  dev: "code-tags",
  privacy: "shield-lock-outline",
};
