import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button } from "@/common/components/Button";
import { FormField } from "@/common/components/FormField";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { describeSelection } from "@/common/format";
import { backToBrowser } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/screenParams";
import { compressItems } from "@/tools/archive/compressItems";

const MIN_PASSWORD_LENGTH = 8;

const lengthRule = () =>
  t("archive.passwordRule", { min: MIN_PASSWORD_LENGTH });

const passwordSchema = z
  .object({
    password: z
      .string()
      .refine((typed) => [...typed].length >= MIN_PASSWORD_LENGTH, {
        error: lengthRule,
      }),
    repeated: z.string(),
  })
  .refine(({ password, repeated }) => password === repeated, {
    path: ["repeated"],
    error: () => t("archive.passwordsDiffer"),
  });

export const EncryptedZipScreen = ({ route }: ScreenProps<"EncryptedZip">) => {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: "", repeated: "" },
  });

  const create = handleSubmit(({ password }) => {
    compressItems(route.params, password);
    backToBrowser();
  });

  return (
    <Screen
      title={t("archive.encryptedZip")}
      subtitle={describeSelection(route.params.entries)}
      footer={
        <Button mode="contained" onPress={create}>
          {t("common.create")}
        </Button>
      }
    >
      <FormField
        autoFocus
        secureTextEntry
        control={control}
        name="password"
        label={t("workbench.password.label")}
        hint={lengthRule()}
        onSubmitEditing={() => setFocus("repeated")}
      />
      <FormField
        secureTextEntry
        control={control}
        name="repeated"
        label={t("archive.repeatPassword")}
        onSubmitEditing={create}
      />
      <Notice message={t("archive.encryptionNote")} />
    </Screen>
  );
};
