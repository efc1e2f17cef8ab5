import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Choices } from "@/common/components/Choices";
import { TextField } from "@/common/components/TextField";
import {
  type FieldName,
  type RenameFields,
  type RenameMode,
  renameModes,
} from "@/features/BatchRename/services/renameModes";
import { useBatchRenameStyles } from "@/features/BatchRename/styles/useBatchRenameStyles";

interface ModeFieldsProps {
  mode: RenameMode;
  fields: RenameFields;
  errors: Partial<RenameFields>;
  onChange: (fields: RenameFields) => void;
}

const NUMBER_FIELDS: FieldName[] = ["start", "step", "pad", "from", "to"];
const CHOICES = {
  position: ["before", "after"],
  letterCase: ["lower", "upper", "title"],
} as const;

const isChoice = (name: FieldName): name is keyof typeof CHOICES =>
  name in CHOICES;

export const ModeFields = ({
  mode,
  fields,
  errors,
  onChange,
}: ModeFieldsProps) => {
  const { t } = useTranslation();
  const styles = useBatchRenameStyles();

  const renderField = (name: FieldName) => {
    const field = {
      label: t(`batchRename.fields.${name}`),
      value: fields[name],
    };
    const change = (value: string) => onChange({ ...fields, [name]: value });
    if (isChoice(name)) {
      const options = CHOICES[name].map((value) => ({
        value,
        label: t(`batchRename.choices.${value}`),
      }));
      return (
        <View key={name} style={styles.choices}>
          <Choices {...field} options={options} onChange={change} />
        </View>
      );
    }
    const isNumber = NUMBER_FIELDS.includes(name);
    return (
      <TextField
        key={name}
        {...field}
        error={errors[name]}
        inputMode={isNumber ? "numeric" : "text"}
        style={isNumber ? styles.numberField : styles.textField}
        onChangeText={change}
      />
    );
  };

  return (
    <View style={styles.fields}>
      {renameModes[mode].fields.map(renderField)}
    </View>
  );
};
