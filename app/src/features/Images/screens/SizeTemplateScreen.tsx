import { zodResolver } from "@hookform/resolvers/zod";
import { useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { v4 as uuid } from "uuid";
import { Button } from "@/common/components/Button";
import { FormField } from "@/common/components/FormField";
import { IconButton } from "@/common/components/IconButton";
import { Screen } from "@/common/components/Screen";
import { useDiscardGuard } from "@/common/dialogs/useDiscardGuard";
import { attempt } from "@/common/toast/toast";
import { chooseSizeTemplate } from "@/features/Images/services/resizeStore";
import {
  BLANK_SIZE,
  sizeTemplateFormSchema,
  toFormValues,
} from "@/features/Images/services/sizeTemplateForm";
import { useImageToolStyles } from "@/features/Images/styles/useImageToolStyles";
import type { ScreenProps } from "@/navigation/screenParams";
import { SIZE_LIMITS, sizeTemplates } from "@/storage/sizeTemplates";

const COLUMNS = [
  { field: "w", label: "images.width", inputMode: "numeric" },
  { field: "h", label: "images.height", inputMode: "numeric" },
  { field: "suffix", label: "images.resize.suffix", inputMode: "text" },
] as const;

export const SizeTemplateScreen = ({ route }: ScreenProps<"SizeTemplate">) => {
  const { template } = route.params;
  const { t } = useTranslation();
  const styles = useImageToolStyles();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sizeTemplateFormSchema),
    defaultValues: toFormValues(template),
  });
  const { fields, append, remove } = useFieldArray({ control, name: "sizes" });
  const leave = useDiscardGuard(formState.isDirty);

  const save = handleSubmit(async (values) => {
    const id = template?.id ?? uuid();
    await sizeTemplates.save({ ...values, id, builtIn: false });
    chooseSizeTemplate(id);
    leave();
  });

  return (
    <Screen
      title={t(template ? "images.resize.edit" : "images.resize.new")}
      footer={
        <>
          <Button
            icon="plus"
            disabled={fields.length >= SIZE_LIMITS.count}
            onPress={() => append(BLANK_SIZE)}
          >
            {t("images.resize.addSize")}
          </Button>
          <Button
            mode="contained"
            disabled={formState.isSubmitting}
            onPress={() => attempt(save)}
          >
            {t("common.save")}
          </Button>
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        label={t("common.name")}
        autoFocus={!template}
      />
      <Text variant="bodyMedium" style={styles.hint}>
        {t("images.resize.about", {
          min: SIZE_LIMITS.min,
          max: SIZE_LIMITS.max,
          most: SIZE_LIMITS.count,
        })}
      </Text>
      {fields.map(({ id }, index) => (
        <View
          key={id}
          role="group"
          aria-label={t("images.resize.size", { number: index + 1 })}
          style={styles.sizeRow}
        >
          {COLUMNS.map(({ field, label, inputMode }) => (
            <FormField
              key={field}
              control={control}
              name={`sizes.${index}.${field}`}
              label={t(label)}
              inputMode={inputMode}
              style={styles.grow}
            />
          ))}
          <IconButton
            icon="close"
            label={t("images.resize.removeSize", { number: index + 1 })}
            disabled={fields.length === 1}
            style={styles.besideField}
            onPress={() => remove(index)}
          />
        </View>
      ))}
    </Screen>
  );
};
