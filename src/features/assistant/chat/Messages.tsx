import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { isWebUrl } from "@worship/core/assistant/models/cloud-contract";
import type { FallbackReason } from "@worship/core/assistant/reply";
import { RADII, SPACING } from "@worship/tokens";
import { openURL } from "expo-linking";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import type { ChatMessage } from "@/lib/assistant/chat-repository";
import { Button } from "@/src/components/controls/Button";
import { ListRow } from "@/src/components/layout/ListRow";
import { Section } from "@/src/components/layout/Section";
import { Notice } from "@/src/components/states/Notice";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { openRouteFromChat } from "../use-chat-session";
import { AnswerBlockView } from "./AnswerBlockView";
import { describeSource } from "./describe-source";

const FALLBACK_MESSAGES: Record<FallbackReason, MessageDescriptor> = {
  key: msg`The cloud needs a valid provider key and model. Check them in Settings.`,
  limit: msg`Your provider’s rate limit or quota was reached.`,
  refusal: msg`The cloud declined to answer.`,
  timeout: msg`The cloud did not answer in time.`,
  connection: msg`Needs connection: the cloud could not be reached.`,
  unverified: msg`The cloud’s answer did not fit your library or request.`,
};

export function PromptMessage({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.prompt}>
      <Text selectable>{text}</Text>
    </View>
  );
}

function SourceRow({ url }: { url: string }): ReactNode {
  const { host, pageName } = describeSource(url);
  return (
    <ListRow
      role="link"
      icon="open-in-new"
      title={host}
      subtitle={pageName}
      onPress={() => void openURL(url)}
    />
  );
}

export const ReplyMessage = memo(function ReplyMessage({
  message,
  onSend,
}: {
  message: ChatMessage;
  onSend: (prompt: string) => void;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { details, engine, text } = message;
  const blocks = details?.answer.blocks ?? [{ type: "text", text } as const];
  const sources = message.sources.filter(isWebUrl);
  const getEngineLabel = (): string => {
    if (blocks.length === 0) return t`Not answered`;
    if (engine === "cloud") return t`Answered by the cloud`;
    if (details?.fallbackReason) return t`Answered on this device instead`;
    return details?.isWordedBySystemModel
      ? t`Worded by this device’s language model`
      : t`Answered on this device`;
  };
  return (
    <View testID="assistant-reply" aria-live="polite" style={styles.reply}>
      {details?.fallbackReason && (
        <Notice tone="warning" message={t(FALLBACK_MESSAGES[details.fallbackReason])}>
          {details.fallbackReason === "key" && (
            <Button
              variant="outlined"
              label={t`Open Settings`}
              onPress={() => openRouteFromChat("/settings")}
            />
          )}
        </Notice>
      )}
      {blocks.map((block, index) => (
        <AnswerBlockView
          key={index}
          block={block}
          language={details?.answer.language ?? "en"}
          onSend={onSend}
        />
      ))}
      {sources.length > 0 && (
        <Section title={t`Sources`}>
          {sources.map((url) => (
            <SourceRow key={url} url={url} />
          ))}
        </Section>
      )}
      <View style={styles.engine}>
        <Icon
          name={engine === "cloud" ? "cloud-outline" : "cellphone"}
          size={14}
          color="textMuted"
        />
        <Text variant="label" color="textMuted" style={styles.engineLabel}>
          {getEngineLabel()}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    maxWidth: "80%",
    alignSelf: "flex-end",
    marginTop: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderBottomRightRadius: RADII.field,
    backgroundColor: colors.inset,
  },
  reply: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  engine: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  engineLabel: { flex: 1 },
}));
