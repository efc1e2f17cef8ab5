import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createNamedFolder } from "@/commands/newFolder";
import { Button } from "@/common/components/Button";
import { TextField } from "@/common/components/TextField";
import { usePickerStyles } from "@/picking/components/usePickerStyles";

type NewFolderFieldProps = {
  parent: string;
  onCreated: (folder: string) => void;
};

/** In the picker itself, since a second dialog can't open over it. */
export const NewFolderField = ({ parent, onCreated }: NewFolderFieldProps) => {
  const { t } = useTranslation();
  const styles = usePickerStyles();
  const [name, setName] = useState("");
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => createNamedFolder(parent, name),
    onSuccess: (folder) => onCreated(folder),
    gcTime: 0,
  });

  return (
    <View style={styles.naming}>
      <TextField
        autoFocus
        label={t("common.name")}
        value={name}
        error={error?.message}
        onChangeText={setName}
        onSubmitEditing={() => mutate()}
      />
      <Button
        mode="contained-tonal"
        disabled={isPending}
        onPress={() => mutate()}
      >
        {t("common.create")}
      </Button>
    </View>
  );
};
