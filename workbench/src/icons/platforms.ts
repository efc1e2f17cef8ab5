/** Each is also the name of its folder in an icon set. */
export const ICON_PLATFORMS = [
  "ios",
  "macos",
  "android",
  "windows",
  "web",
] as const;

export type IconPlatform = (typeof ICON_PLATFORMS)[number];

export const ICON_SOURCE_SIDE = 1024;

export const isIconSource = (size: { width: number; height: number }) =>
  size.width === size.height && size.width >= ICON_SOURCE_SIDE;
