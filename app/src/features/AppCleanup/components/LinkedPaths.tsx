import union from "lodash/union";
import without from "lodash/without";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/common/components/IconButton";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { attempt } from "@/common/toast/toast";
import { isInTrash, pathsOfEntries, WORKSPACE } from "@/files/paths";
import { displayPath } from "@/files/sources";
import { pickFiles, pickFolder } from "@/picking/pick";

interface LinkedPathsProps {
  paths: string[];
  onChange: (paths: string[]) => void;
}

export const LinkedPaths = ({ paths, onChange }: LinkedPathsProps) => {
  const { t } = useTranslation();

  const addFolder = async () => {
    const folder = await pickFolder({ accepts: (path) => path !== WORKSPACE });
    if (folder) onChange(union(paths, [folder]));
  };

  const addFiles = async () =>
    onChange(union(paths, pathsOfEntries(await pickFiles({ multiple: true }))));

  return (
    <Section title={t("appCleanup.paths")}>
      {paths
        .filter((path) => !isInTrash(path))
        .map((path) => (
          <Row
            key={path}
            title={displayPath(path)}
            actions={
              <IconButton
                icon="close"
                label={t("appCleanup.unlinkNamed", { name: displayPath(path) })}
                onPress={() => onChange(without(paths, path))}
              />
            }
          />
        ))}
      <Row
        icon="folder-plus-outline"
        title={t("appCleanup.addFolder")}
        onPress={() => attempt(addFolder)}
      />
      <Row
        icon="file-plus-outline"
        title={t("appCleanup.addFiles")}
        onPress={() => attempt(addFiles)}
      />
    </Section>
  );
};
