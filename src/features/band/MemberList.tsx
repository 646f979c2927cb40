import { useLingui } from "@lingui/react/macro";
import type { Member } from "@worship/core/band/messages";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "@/src/components/layout/ListRow";
import { Section } from "@/src/components/layout/Section";
import { Text } from "@/src/components/text/Text";

interface MemberListProps {
  readonly members: readonly Member[];
  /** A remote room has no field for its members. */
  readonly isRemote: boolean;
}

export function MemberList({ members, isRemote }: MemberListProps): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`In the room`}>
      <View testID="member-list">
        <ListRow icon="account-star-outline" title={t`Leader`} />
        {members.map(({ name, role }, index) =>
          role === "display" ? (
            <ListRow
              key={index}
              icon="projector-screen-outline"
              title={t`Audience display`}
              subtitle={name || undefined}
            />
          ) : (
            <ListRow key={index} icon="account-music-outline" title={name || t`Band member`} />
          ),
        )}
      </View>
      {isRemote && (
        <Text variant="supporting" color="textMuted">
          {t`Others who join over the internet are not shown.`}
        </Text>
      )}
    </Section>
  );
}
