import type { IconFiles, IconPainter } from "./iconPainter";

const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const [LEGACY_DP, ADAPTIVE_DP] = [48, 108];

const ADAPTIVE_ICON = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@android:color/white" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
`;

export const androidIcons = (painter: IconPainter) => {
  const files: IconFiles = {
    "play-store-512.png": painter.png(512),
    "res/mipmap-anydpi-v26/ic_launcher.xml": ADAPTIVE_ICON,
    "res/mipmap-anydpi-v26/ic_launcher_round.xml": ADAPTIVE_ICON,
  };
  for (const [density, scale] of Object.entries(PIXELS_PER_DP)) {
    const stem = `res/mipmap-${density}/ic_launcher`;
    files[`${stem}.png`] = painter.png(LEGACY_DP * scale);
    files[`${stem}_round.png`] = painter.roundPng(LEGACY_DP * scale);
    files[`${stem}_foreground.png`] = painter.adaptivePng(ADAPTIVE_DP * scale);
  }
  return files;
};
