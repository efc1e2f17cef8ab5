import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { DeleteRecordButton } from "@/common/components/DeleteRecordButton";
import { EmptyState } from "@/common/components/EmptyState";
import { Row } from "@/common/components/Row";
import { Screen } from "@/common/components/Screen";
import { Section } from "@/common/components/Section";
import { suffixOf } from "@/features/Templates/services/templateForm";
import { navigate } from "@/navigation/navigate";
import { templates } from "@/storage/templates";

export const TemplatesScreen = () => {
  const { t } = useTranslation();
  const all = templates.useAll();

  return (
    <Screen
      title={t("templates.title")}
      footer={
        <Button
          mode="contained"
          icon="plus"
          onPress={() => navigate("TemplateEditor", {})}
        >
          {t("templates.add")}
        </Button>
      }
    >
      {all.length === 0 ? (
        <EmptyState
          icon="file-document-edit-outline"
          title={t("templates.empty")}
          message={t("templates.about")}
        />
      ) : (
        <Section>
          {all.map((template) => (
            <Row
              key={template.id}
              icon="file-document-outline"
              title={template.name}
              description={suffixOf(template)}
              aria-label={t("common.editNamed", { name: template.name })}
              onPress={() => navigate("TemplateEditor", { template })}
              actions={
                <DeleteRecordButton
                  name={template.name}
                  record={template}
                  from={templates}
                />
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
};
