import { useTranslation } from "react-i18next";
import { DeleteRecordButton } from "@/common/components/DeleteRecordButton";
import { IconButton } from "@/common/components/IconButton";
import { Row } from "@/common/components/Row";
import { formatTime } from "@/common/format";
import { attempt } from "@/common/toast/toast";
import type { Selection } from "@/files/selection";
import { navigate } from "@/navigation/navigate";
import { type Script, scripts, scriptStates } from "@/storage/scripts";
import { launchScript } from "@/tools/scripts/launchScript";

interface ScriptRowProps {
  script: Script;
  selection: Selection | undefined;
}

export const ScriptRow = ({ script, selection }: ScriptRowProps) => {
  const { t } = useTranslation();
  const { id, name } = script;
  const { lastRunAt, lastExitCode } = scriptStates.use((all) => all[id]) ?? {};
  const language = t(`scripts.languages.${script.language}`);
  return (
    <Row
      title={name}
      description={
        lastRunAt && lastExitCode !== undefined
          ? t("scripts.lastRun", {
              language,
              time: formatTime(lastRunAt),
              exitCode: lastExitCode,
            })
          : language
      }
      onPress={() => navigate("ScriptEditor", { id })}
      actions={
        <>
          {selection && (
            <IconButton
              icon="play-outline"
              label={t("scripts.runNamed", { name })}
              onPress={() => attempt(() => launchScript(script, selection))}
            />
          )}
          <DeleteRecordButton name={name} record={script} from={scripts} />
        </>
      }
    />
  );
};
