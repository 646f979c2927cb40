/** What a chat is about. A passage's `id` is its stored reference, such as `"JHN 3:16"`. */
export interface Subject {
  readonly type: "song" | "setlist" | "passage";
  readonly id: string;
}
