import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { Text } from "@/src/components/text/Text";
import { Candle } from "./Candle";
import { LAMPSTAND_CANDLE_SIZE, LampstandPage } from "./LampstandPage";
import { LampstandVerse } from "./LampstandVerse";
import { PageControls } from "./PageControls";

const PROMPT_SCALE = 1.3;
const PRAYER_STEPS = [
  {
    title: msg`Be still`,
    prompt: msg`Take a slow breath. God is here, and there is no hurry. Go on when you are ready.`,
  },
  {
    title: msg`Listen to the word`,
    prompt: msg`Notice the word that stays with you.`,
    showsVerse: true,
  },
  {
    title: msg`Give thanks`,
    prompt: msg`Thank God for what this verse shows you, and for one good thing in your day.`,
  },
  {
    title: msg`Open your heart`,
    prompt: msg`Tell God what weighs on you, what you are sorry for and what you need. Plain words are enough.`,
  },
  {
    title: msg`Remember others`,
    prompt: msg`Name someone who needs God’s care today, and hold them quietly before him.`,
  },
  {
    title: msg`Go in peace`,
    prompt: msg`Lord, keep your word in my heart. Go with me, and help me to love as Jesus loves.`,
  },
];

/** A short prayer around one verse. The user sets the pace. */
export function GuidedPrayer({
  referenceCode,
  translationId,
  onFinish,
}: {
  referenceCode: string;
  translationId: string | undefined;
  onFinish: () => void;
}): ReactNode {
  const { t } = useLingui();
  const [stepIndex, setStepIndex] = useState(0);
  const step = PRAYER_STEPS[stepIndex]!;
  const title = t(step.title);
  const prompt = t(step.prompt);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${prompt}`),
    [title, prompt],
  );
  return (
    <LampstandPage
      candle={<Candle size={LAMPSTAND_CANDLE_SIZE} />}
      controls={
        <PageControls
          pageIndex={stepIndex}
          pageCount={PRAYER_STEPS.length}
          onChange={setStepIndex}
        />
      }
    >
      <Text
        role="heading"
        aria-level={2}
        variant="sheetTitle"
        color="accent"
        style={styles.centered}
      >
        {title}
      </Text>
      <Text variant="quote" scale={step.showsVerse ? 1 : PROMPT_SCALE} style={styles.centered}>
        {prompt}
      </Text>
      {step.showsVerse && (
        <LampstandVerse referenceCode={referenceCode} translationId={translationId} />
      )}
      {stepIndex === PRAYER_STEPS.length - 1 && (
        <Button label={t`Amen`} style={styles.finishButton} onPress={onFinish} />
      )}
    </LampstandPage>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  finishButton: { alignSelf: "center", minWidth: 140 },
});
