import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import type { Translation } from "@worship/core/bible/bible";
import { SLEEP_TIMER_MINUTES, type SleepTimer } from "@worship/core/bible/read-aloud";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { filterVoicesByLanguage, loadVoices, selectVoice } from "@/lib/bible/speech";
import { SPEECH_RATES, useBibleSettings } from "@/lib/bible/use-bible-settings";
import { readAloudPlayer, useReadAloud } from "@/lib/bible/use-read-aloud";
import { Button } from "@/src/components/controls/Button";
import type { ChoiceOption } from "@/src/components/controls/choice";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { SelectField } from "@/src/components/forms/SelectField";
import { Section } from "@/src/components/layout/Section";
import { ChoiceSheet } from "@/src/components/overlays/ChoiceSheet";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Notice } from "@/src/components/states/Notice";
import { Skeleton } from "@/src/components/states/Skeleton";

interface ListeningSheetProps {
  readonly readerTranslation: Translation;
  readonly onPlay: () => void;
  readonly onClose: () => void;
}

const VOICE_INSTRUCTIONS = Platform.select({
  android: msg`To add one, open your phone's Settings, search for “Text-to-speech”, choose Google's engine, then “Install voice data”.`,
  ios: msg`To look for one, open Settings, then Accessibility, Spoken Content and Voices.`,
  default: msg`To add one, install the language in your device's speech settings, then restart the browser.`,
});

/** Restarts the current verse, so that a new voice or speed is heard at once. */
function applySpeechSettings(
  settings: Partial<ReturnType<typeof useBibleSettings.getState>>,
): void {
  useBibleSettings.setState(settings);
  if (useReadAloud.getState().status === "playing") readAloudPlayer.resume();
}

/** The sleep timer, speed and voice of read-aloud, and what to do without a voice. */
export function ListeningSheet({
  readerTranslation,
  onPlay,
  onClose,
}: ListeningSheetProps): ReactNode {
  const { t } = useLingui();
  const { status, bible, sleepTimer } = useReadAloud();
  const { speechRate, voiceIdsByLanguage } = useBibleSettings();
  const { lang, languageName } = bible?.translation ?? readerTranslation;
  const { data: voices, refetch } = useQuery({
    queryKey: ["voices"],
    queryFn: loadVoices,
    gcTime: 0,
  });
  const ownVoices = filterVoicesByLanguage(voices ?? [], lang);
  // A Hindi voice can read Nepali, which has the same script.
  const substituteVoices = lang === "ne" ? filterVoicesByLanguage(voices ?? [], "hi") : [];
  const voiceOptions = [...ownVoices, ...substituteVoices].map((voice, index) => {
    const voiceNumber = index + 1;
    // Android's voice names are identifiers, such as "en-us-x-sfg-local".
    const name =
      Platform.OS === "android" ? `${t`Voice ${voiceNumber}`} · ${voice.language}` : voice.name;
    return {
      value: voice.identifier,
      label: ownVoices.includes(voice) ? name : t`${name} (Hindi accent)`,
    };
  });
  const activeVoice = selectVoice(voices ?? [], lang, voiceIdsByLanguage[lang]);
  const [isVoiceListOpen, setIsVoiceListOpen] = useState(false);
  const voiceLabel = t({ message: "Voice", context: "read-aloud" });
  const sleepOptions: ChoiceOption<SleepTimer>[] = [
    { value: null, label: t`No timer` },
    ...SLEEP_TIMER_MINUTES.map((minutes) => ({ value: minutes, label: t`${minutes} min` })),
    { value: "chapter-end", label: t`End of chapter` },
  ];
  const startReading = (): void => {
    onClose();
    onPlay();
  };

  return (
    <Sheet
      title={t`Read aloud`}
      onClose={onClose}
      footer={
        status === "stopped" && (
          <Button
            icon="play"
            label={t`Start reading`}
            disabled={!activeVoice}
            onPress={startReading}
          />
        )
      }
    >
      {!voices && <Skeleton />}
      {voices && ownVoices.length === 0 && (
        <Notice
          message={`${t`This device has no offline voice for ${languageName}.`} ${t(VOICE_INSTRUCTIONS)}`}
        >
          <Button
            variant="outlined"
            icon="refresh"
            label={t`Check again`}
            onPress={() => void refetch()}
          />
        </Notice>
      )}
      {voiceOptions.length > 0 && (
        <SelectField
          label={voiceLabel}
          valueText={
            voiceOptions.find(({ value }) => value === activeVoice?.identifier)?.label ??
            t`Choose a voice`
          }
          onPress={() => setIsVoiceListOpen(true)}
        />
      )}
      {isVoiceListOpen && (
        <ChoiceSheet
          label={voiceLabel}
          options={voiceOptions}
          value={activeVoice?.identifier ?? ""}
          onChange={(voiceId) =>
            applySpeechSettings({ voiceIdsByLanguage: { ...voiceIdsByLanguage, [lang]: voiceId } })
          }
          onClose={() => setIsVoiceListOpen(false)}
        />
      )}
      <Section title={t`Sleep timer`}>
        <ChoiceChips
          label={t`Sleep timer`}
          options={sleepOptions}
          value={sleepTimer}
          onChange={readAloudPlayer.setSleepTimer}
        />
      </Section>
      <Section title={t`Reading speed`}>
        <ChoiceChips
          label={t`Reading speed`}
          options={SPEECH_RATES.map((rate) => ({ value: rate, label: `${rate}×` }))}
          value={speechRate}
          onChange={(rate) => applySpeechSettings({ speechRate: rate })}
        />
      </Section>
    </Sheet>
  );
}
