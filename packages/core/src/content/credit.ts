/** An entry of `content/credits/<name>.ts`. Notices stay in their licensor's wording. */
export interface Credit {
  readonly name: string;
  readonly notice: string;
  readonly licence: string;
  /** Empty when the source has no page. */
  readonly url: string;
}

export const CREDITS_PATH = "about/credits.data";
