import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button } from "@/common/components/Button";
import { Choices } from "@/common/components/Choices";
import { FormField } from "@/common/components/FormField";
import { Screen } from "@/common/components/Screen";
import { Section } from "@/common/components/Section";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useDiscardGuard } from "@/common/dialogs/useDiscardGuard";
import { attempt } from "@/common/toast/toast";
import type { ScreenProps } from "@/navigation/screenParams";
import { type ScriptFields, scripts, scriptSchema } from "@/storage/scripts";
import { saveScript } from "@/tools/scripts/approval";
import { localised } from "@/tools/scripts/examples";

const required = { error: () => t("common.required") };

const formSchema = scriptSchema.extend({
  name: z.string().trim().min(1, required),
  body: z.string().regex(/\S/, required),
});

const BLANK: ScriptFields = {
  name: "",
  language: "shell",
  body: "",
  confirmBeforeRun: true,
};

export const ScriptEditorScreen = ({ route }: ScreenProps<"ScriptEditor">) => {
  const { id } = route.params;
  const { t } = useTranslation();
  const stored = scripts.find(id);
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: stored ? localised(stored) : BLANK,
  });
  const language = useWatch({ control, name: "language" });
  const leave = useDiscardGuard(formState.isDirty);

  const save = handleSubmit(async (fields) => {
    await saveScript({ id, ...fields });
    leave();
  });

  return (
    <Screen
      title={t(id ? "scripts.edit" : "scripts.add")}
      footer={
        <Button mode="contained" onPress={() => attempt(save)}>
          {t("common.save")}
        </Button>
      }
    >
      <FormField control={control} name="name" label={t("common.name")} />
      <Choices
        label={t("scripts.language")}
        options={scriptSchema.shape.language.options.map((value) => ({
          value,
          label: t(`scripts.languages.${value}`),
        }))}
        value={language}
        onChange={(value) => setValue("language", value, { shouldDirty: true })}
      />
      <FormField
        multiline
        isCode
        // With spelling checked, iOS turns quotes into curly ones.
        spellCheck={false}
        numberOfLines={12}
        control={control}
        name="body"
        label={t("scripts.body")}
        hint={t(`scripts.hints.${language}`)}
      />
      <Section>
        <Controller
          control={control}
          name="confirmBeforeRun"
          render={({ field }) => (
            <SwitchRow
              title={t("scripts.confirmBeforeRun")}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </Screen>
  );
};
