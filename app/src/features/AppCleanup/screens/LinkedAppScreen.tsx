import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button } from "@/common/components/Button";
import { FormField } from "@/common/components/FormField";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { useDiscardGuard } from "@/common/dialogs/useDiscardGuard";
import { attempt } from "@/common/toast/toast";
import { LinkedPaths } from "@/features/AppCleanup/components/LinkedPaths";
import { canUninstallApps } from "@/features/AppCleanup/services/uninstall";
import type { ScreenProps } from "@/navigation/screenParams";
import { linkedApps } from "@/storage/linkedApps";

const formSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, { error: () => t("common.required") }),
  paths: z.array(z.string()).min(1, { error: () => t("appCleanup.noPaths") }),
  packageName: z
    .string()
    .trim()
    .regex(/^(\w+(\.\w+)+)?$/, { error: () => t("appCleanup.packageHint") }),
});

const BLANK: z.input<typeof formSchema> = {
  name: "",
  paths: [],
  packageName: "",
};

export const LinkedAppScreen = ({ route }: ScreenProps<"LinkedApp">) => {
  const { id } = route.params;
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: linkedApps.find(id) ?? BLANK,
  });
  const { field, fieldState } = useController({ control, name: "paths" });
  const leave = useDiscardGuard(formState.isDirty);

  const save = handleSubmit(async (fields) => {
    await linkedApps.save({ id, ...fields });
    leave();
  });

  return (
    <Screen
      title={t(id ? "appCleanup.edit" : "appCleanup.link")}
      footer={
        <>
          {id ? (
            <Button
              onPress={() => attempt(() => linkedApps.remove(id).then(leave))}
            >
              {t("appCleanup.unlink")}
            </Button>
          ) : null}
          <Button mode="contained" onPress={() => attempt(save)}>
            {t("common.save")}
          </Button>
        </>
      }
    >
      <FormField control={control} name="name" label={t("common.name")} />
      {canUninstallApps && (
        <FormField
          control={control}
          name="packageName"
          label={t("appCleanup.package")}
          hint={t("appCleanup.packageHint")}
        />
      )}
      <LinkedPaths paths={field.value} onChange={field.onChange} />
      {fieldState.error?.message ? (
        <Notice tone="error" message={fieldState.error.message} />
      ) : null}
    </Screen>
  );
};
