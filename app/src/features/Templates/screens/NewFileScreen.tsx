import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/common/components/Button";
import { CheckMark } from "@/common/components/CheckMark";
import { Row } from "@/common/components/Row";
import { Screen } from "@/common/components/Screen";
import { Section } from "@/common/components/Section";
import { TextField } from "@/common/components/TextField";
import { showToast } from "@/common/toast/toast";
import {
  completeName,
  defaultName,
  nameAfterSwitch,
} from "@/features/Templates/services/fileName";
import { suffixOf } from "@/features/Templates/services/templateForm";
import { saveFile } from "@/files/output";
import { nameOf } from "@/files/paths";
import { displayPath } from "@/files/sources";
import { backToBrowser, navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";
import { type Template, templates } from "@/storage/templates";

export const NewFileScreen = ({ route }: ScreenProps<"NewFile">) => {
  const { folder } = route.params;
  const { t } = useTranslation();
  const all = templates.useAll();
  // Until the user chooses, the first template leads, even one added from this screen.
  const [choice, setChoice] = useState<{ id?: string }>();
  const [typedName, setTypedName] = useState<string>();
  const template = choice ? all.find(({ id }) => id === choice.id) : all.at(0);
  const name = typedName ?? defaultName(template);

  const creation = useMutation({
    mutationFn: () =>
      saveFile(folder, completeName(name, template), template?.body ?? ""),
    onSuccess: (path) => {
      backToBrowser();
      showToast(t("newFile.created", { name: nameOf(path) }));
    },
  });
  const create = () => creation.isPending || creation.mutate();

  const option = (offered?: Template) => (
    <Row
      key={offered?.id}
      role="radio"
      aria-checked={offered === template}
      icon={offered ? "file-document-outline" : "file-outline"}
      title={offered?.name ?? t("newFile.blank")}
      description={suffixOf(offered)}
      accessory={<CheckMark isChecked={offered === template} />}
      onPress={() => {
        setChoice({ id: offered?.id });
        setTypedName(
          typedName && nameAfterSwitch(typedName, template, offered),
        );
      }}
    />
  );

  return (
    <Screen
      title={t("newFile.title")}
      subtitle={displayPath(folder)}
      footer={
        <>
          <Button onPress={() => navigate("Templates")}>
            {t("templates.title")}
          </Button>
          <Button mode="contained" onPress={create}>
            {t("common.create")}
          </Button>
        </>
      }
    >
      <TextField
        label={t("common.name")}
        value={name}
        error={creation.error?.message}
        onChangeText={(typed) => {
          setTypedName(typed);
          creation.reset();
        }}
        onSubmitEditing={create}
      />
      <Section title={t("newFile.template")}>
        <View role="radiogroup" aria-label={t("newFile.template")}>
          {all.map(option)}
          {option()}
        </View>
      </Section>
    </Screen>
  );
};
