import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { Choices } from "@/common/components/Choices";
import { IconButton } from "@/common/components/IconButton";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { StartButton } from "@/common/components/StartButton";
import { attempt, showUndoToast } from "@/common/toast/toast";
import { ImageScreen } from "@/features/Images/components/ImageScreen";
import { PictureAndControls } from "@/features/Images/components/PictureAndControls";
import { builtInSizeTemplates } from "@/features/Images/services/builtInSizes";
import {
  chooseSizeTemplate,
  useChosenSizeTemplate,
} from "@/features/Images/services/resizeStore";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";
import { type SizeTemplate, sizeTemplates } from "@/storage/sizeTemplates";
import { startTool } from "@/tools/startTool";
import { ImageView } from "@/viewing/ImageView";
import { runTask } from "@/workbench/runTask";

const TemplateButtons = ({ template }: { template: SizeTemplate }) => {
  const { t } = useTranslation();
  const { name } = template;

  const remove = async () => {
    await sizeTemplates.remove(template.id);
    showUndoToast(t("common.deletedNamed", { name }), () =>
      sizeTemplates.save(template),
    );
  };

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t("common.editNamed", { name })}
        onPress={() => navigate("SizeTemplate", { template })}
      />
      <IconButton
        icon="trash-can-outline"
        label={t("common.deleteNamed", { name })}
        onPress={() => attempt(remove)}
      />
    </>
  );
};

export const ResizeScreen = ({ route }: ScreenProps<"Resize">) => {
  const { entries } = route.params;
  const { t } = useTranslation();
  const chosenId = useChosenSizeTemplate();
  const own = sizeTemplates.useAll();
  const all = [...builtInSizeTemplates(), ...own];
  const { id, name, sizes } = all.find(({ id }) => id === chosenId) ?? all[0];
  const editable = own.find((template) => template.id === id);

  const resize = () =>
    startTool(entries, {
      title: "images.resize.title",
      settings: sizes,
      run: (input, signal) =>
        runTask("resizeImage", { ...input, sizes }, signal),
    });

  return (
    <ImageScreen
      title="images.resize.title"
      entries={entries}
      footer={
        <>
          <Button icon="plus" onPress={() => navigate("SizeTemplate", {})}>
            {t("images.resize.new")}
          </Button>
          <StartButton label={t("images.resize.start")} start={resize} />
        </>
      }
    >
      <PictureAndControls picture={<ImageView path={entries[0].path} />}>
        <Choices
          label={t("images.resize.template")}
          options={all.map(({ id, name }) => ({ value: id, label: name }))}
          value={id}
          onChange={chooseSizeTemplate}
        />
        <Section>
          <Row
            title={name}
            description={sizes.map(({ w, h }) => `${w}×${h}`).join(", ")}
            actions={editable && <TemplateButtons template={editable} />}
          />
        </Section>
      </PictureAndControls>
    </ImageScreen>
  );
};
