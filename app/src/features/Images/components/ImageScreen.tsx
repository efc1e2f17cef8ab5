import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/common/components/Screen";
import type { FileEntry } from "@/files/types";
import type { TextKey } from "@/i18n/i18n";

interface ImageScreenProps extends PropsWithChildren {
  title: TextKey;
  entries: FileEntry[];
  footer?: ReactNode;
}

/** The frame of an image tool, which names the files that it works on. */
export const ImageScreen = ({ title, entries, ...props }: ImageScreenProps) => {
  const { t } = useTranslation();
  return (
    <Screen
      isWide
      scrolls={false}
      title={t(title)}
      subtitle={entries.map(({ name }) => name).join(", ")}
      {...props}
    />
  );
};
