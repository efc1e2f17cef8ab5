import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { FormField } from "@/common/components/FormField";
import { Screen } from "@/common/components/Screen";
import { useDiscardGuard } from "@/common/dialogs/useDiscardGuard";
import { attempt } from "@/common/toast/toast";
import { templateFormSchema } from "@/features/Templates/services/templateForm";
import type { ScreenProps } from "@/navigation/screenParams";
import { templates } from "@/storage/templates";

export const TemplateEditorScreen = ({
  route,
}: ScreenProps<"TemplateEditor">) => {
  const { template } = route.params;
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: template ?? { name: "", extension: "", body: "" },
  });
  const leave = useDiscardGuard(formState.isDirty);

  const save = handleSubmit(async (fields) => {
    await templates.save({
      createdAt: new Date().toISOString(),
      ...template,
      ...fields,
    });
    leave();
  });

  return (
    <Screen
      title={t(template ? "templates.edit" : "templates.new")}
      footer={
        <Button
          mode="contained"
          disabled={formState.isSubmitting}
          onPress={() => attempt(save)}
        >
          {t("common.save")}
        </Button>
      }
    >
      <FormField
        control={control}
        name="name"
        label={t("common.name")}
        autoFocus={!template}
      />
      <FormField
        control={control}
        name="extension"
        label={t("templates.extension")}
        hint={t("templates.extensionHint")}
      />
      <FormField
        control={control}
        name="body"
        label={t("templates.body")}
        multiline
        isCode
      />
    </Screen>
  );
};
