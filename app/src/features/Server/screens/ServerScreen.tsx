import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Button } from "@/common/components/Button";
import { FormField } from "@/common/components/FormField";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { Section } from "@/common/components/Section";
import { useDiscardGuard } from "@/common/dialogs/useDiscardGuard";
import { attempt, showToast } from "@/common/toast/toast";
import { adviceFor } from "@/remote/errors";
import { PairButtons } from "@/remote/PairButtons";
import { probe } from "@/remote/remoteTools";
import { loadServer, saveServer, serverSchema } from "@/remote/server";

export const ServerScreen = () => {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(serverSchema),
    defaultValues: { address: "", token: "" },
  });
  const test = useMutation({ mutationFn: probe });
  const leave = useDiscardGuard(formState.isDirty);

  useEffect(() => attempt(async () => reset(await loadServer())), [reset]);

  const runTest = handleSubmit((server) => test.mutate(server));
  const save = handleSubmit(async (server) => {
    await saveServer(server);
    showToast(t("remote.saved"));
    leave();
  });

  return (
    <Screen
      title={t("remote.title")}
      footer={
        <>
          <Button
            mode="outlined"
            loading={test.isPending}
            onPress={() => attempt(runTest)}
          >
            {t("remote.test")}
          </Button>
          <Button mode="contained" onPress={() => attempt(save)}>
            {t("common.save")}
          </Button>
        </>
      }
    >
      <Section isPadded>
        <Text variant="bodyMedium">{t("remote.purpose")}</Text>
        <Text variant="bodyMedium">{adviceFor(test.error)}</Text>
        <PairButtons onPaired={leave} />
      </Section>
      <Section isPadded>
        <FormField
          control={control}
          name="address"
          inputMode="url"
          label={t("remote.address")}
          hint={t("remote.addressHint")}
          onChange={test.reset}
        />
        <FormField
          control={control}
          name="token"
          secureTextEntry
          autoComplete="off"
          label={t("remote.token")}
          hint={t("remote.tokenHint")}
          onChange={test.reset}
        />
      </Section>
      {test.data && (
        <Notice message={t(`remote.connected.${test.data.engine}`)} />
      )}
      {test.data?.advice && (
        <Notice
          tone="warning"
          message={t("remote.weakerEngine", { reason: test.data.advice })}
        />
      )}
      {test.error && <Notice tone="error" message={test.error.message} />}
    </Screen>
  );
};
