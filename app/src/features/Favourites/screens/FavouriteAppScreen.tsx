import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button } from "@/common/components/Button";
import { FormField } from "@/common/components/FormField";
import { Screen } from "@/common/components/Screen";
import { useDiscardGuard } from "@/common/dialogs/useDiscardGuard";
import { attempt } from "@/common/toast/toast";
import { favourites } from "@/storage/favourites";
import { isAppLink } from "@/tools/favouriteItems";

const appSchema = z.object({
  label: z
    .string()
    .trim()
    .min(1, { error: () => t("common.required") }),
  target: z
    .string()
    .trim()
    .refine((link) => link === "" || isAppLink(link), {
      error: () => t("favourites.notALink"),
    }),
});

export const FavouriteAppScreen = () => {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(appSchema),
    defaultValues: { label: "", target: "" },
  });
  const leave = useDiscardGuard(formState.isDirty);

  const add = handleSubmit(async (app) => {
    await favourites.save({ kind: "app", ...app });
    leave();
  });

  return (
    <Screen
      title={t("favourites.addApp")}
      footer={
        <Button mode="contained" onPress={() => attempt(add)}>
          {t("common.add")}
        </Button>
      }
    >
      <FormField
        autoFocus
        control={control}
        name="label"
        label={t("common.name")}
      />
      <FormField
        control={control}
        name="target"
        inputMode="url"
        label={t("favourites.link")}
        hint={t("favourites.linkHint")}
      />
    </Screen>
  );
};
