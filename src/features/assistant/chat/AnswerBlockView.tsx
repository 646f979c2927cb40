import type { AnswerBlock } from "@worship/core/assistant/answer";
import { formatReferenceCode } from "@worship/core/bible/reference";
import { parseChord } from "@worship/core/music/chord";
import type { UiLanguage } from "@worship/core/text/ui-language";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { openPassage } from "@/src/components/bible/open-passage";
import { Button } from "@/src/components/controls/Button";
import { Chip } from "@/src/components/controls/Chip";
import { Touchable } from "@/src/components/controls/Touchable";
import { ChordDiagram } from "@/src/components/diagrams/ChordDiagram";
import { ListRow } from "@/src/components/layout/ListRow";
import { Notice } from "@/src/components/states/Notice";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { closeAssistant, openRouteFromChat } from "../use-chat-session";
import { PlanBlock } from "./PlanBlock";
import { SongsBlock } from "./SongsBlock";
import { Suggestions } from "./Suggestions";

interface AnswerBlockViewProps {
  readonly block: AnswerBlock;
  readonly language: UiLanguage;
  readonly onSend: (prompt: string) => void;
}

const DIAGRAM_WIDTHS = { keyboard: 144, fretboard: 92 };

function openPassageFromChat(reference: string, translationId?: string): void {
  closeAssistant();
  openPassage(reference, { translationId });
}

export function AnswerBlockView({ block, language, onSend }: AnswerBlockViewProps): ReactNode {
  const styles = useStyles();
  const credit =
    "credit" in block && block.credit ? (
      <Text variant="label" color="textMuted">
        {block.credit}
      </Text>
    ) : null;
  switch (block.type) {
    case "text":
      return (
        <View style={styles.stack}>
          <Text selectable>{block.text}</Text>
          {credit}
        </View>
      );
    case "quote":
      return (
        <Touchable
          role="link"
          style={[styles.stack, styles.quote]}
          onPress={() => openPassageFromChat(block.reference, block.translationId)}
        >
          <Text variant="verse" color="textStrong">
            {block.text}
          </Text>
          <Text variant="button" color="accent">
            {block.citation}
          </Text>
        </Touchable>
      );
    case "references":
      return (
        <View style={styles.row}>
          {block.references.map((reference) => (
            <Chip
              key={reference}
              role="link"
              icon="book-open-variant"
              label={formatReferenceCode(reference, language)}
              onPress={() => openPassageFromChat(reference)}
            />
          ))}
        </View>
      );
    case "outline":
      return (
        <View>
          {block.entries.map(({ reference, text }, index) => (
            <ListRow
              key={index}
              role="link"
              title={text}
              subtitle={formatReferenceCode(reference, language)}
              trailing={<Icon name="chevron-right" color="textMuted" />}
              onPress={() => openPassageFromChat(reference)}
            />
          ))}
          {credit}
        </View>
      );
    case "unverified":
      return <Notice tone="warning" message={block.text} />;
    case "songs":
      return <SongsBlock block={block} />;
    case "plan":
      return <PlanBlock block={block} language={language} />;
    case "chords":
      return (
        <View style={styles.row}>
          {block.chords.map((symbol) => {
            const chord = parseChord(symbol);
            return (
              <View key={symbol} testID="assistant-diagram" style={styles.diagram}>
                <Text variant="chord" color="accent">
                  {symbol}
                </Text>
                {chord && (
                  <ChordDiagram
                    chord={chord}
                    instrument={block.instrument}
                    width={DIAGRAM_WIDTHS[block.instrument === "piano" ? "keyboard" : "fretboard"]}
                  />
                )}
              </View>
            );
          })}
        </View>
      );
    case "drills":
      return (
        <View>
          {block.days.map(({ label, route }) => (
            <ListRow
              key={label}
              role="link"
              icon="ear-hearing"
              title={label}
              onPress={() => openRouteFromChat(route)}
            />
          ))}
        </View>
      );
    case "link":
      return (
        <Button
          variant="outlined"
          icon="arrow-right"
          label={block.label}
          onPress={() => openRouteFromChat(block.route)}
        />
      );
    case "suggestions":
      return <Suggestions prompts={block.prompts} onSend={onSend} />;
  }
}

const useStyles = createThemedStyles((colors) => ({
  stack: { gap: SPACING.xs },
  quote: { paddingLeft: SPACING.md, borderLeftWidth: 3, borderLeftColor: colors.gold },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  diagram: { alignItems: "center", gap: SPACING.xs, paddingBottom: SPACING.sm },
}));
