import type { Span, Token } from "../language/tokens";
import type { EntityName } from "./intent-model";

/** Replaces each span of `tokens` with its entity's name, and any other number with `NUM`. */
export function maskEntities(
  tokens: readonly Token[],
  spansByEntity: readonly (readonly [EntityName, readonly Span[]])[],
): (Token | EntityName)[] {
  const entities = spansByEntity.flatMap(([name, spans]) =>
    spans.map(({ start, end }) => ({ name, start, end })),
  );
  return tokens.flatMap((token, index): (Token | EntityName)[] => {
    const entity = entities.find(({ start, end }) => index >= start && index < end);
    if (entity) return entity.start === index ? [entity.name] : [];
    return [/^\d/.test(token.term) ? "NUM" : token];
  });
}
