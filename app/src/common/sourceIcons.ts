import type { IconName } from "@/common/components/Icon";
import type { Source } from "@/files/sources";

export const sourceIcons: Record<Source["kind"], IconName> = {
  workspace: "home-outline",
  imported: "folder-outline",
  external: "usb-flash-drive-outline",
};
