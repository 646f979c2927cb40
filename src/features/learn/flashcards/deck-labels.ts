import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { Deck } from "@worship/core/learn/flashcards";
import type { IconName } from "@/src/components/text/Icon";

export const DECK_LABELS: Record<Deck, { name: MessageDescriptor; icon: IconName }> = {
  terms: { name: msg`Glossary terms`, icon: "book-alphabet" },
  chords: { name: msg`Chords`, icon: "guitar-acoustic" },
  keys: { name: msg`Key signatures`, icon: "music-accidental-sharp" },
  nashville: { name: msg`Nashville numbers`, icon: "numeric" },
  verses: { name: msg`Memory verses`, icon: "book-heart-outline" },
};
