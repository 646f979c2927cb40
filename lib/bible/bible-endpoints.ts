/** Base URLs, without a trailing slash. */
export interface BibleEndpoints {
  readonly freeUseApi: string;
  readonly esvApi: string;
}

export const PUBLIC_BIBLE_ENDPOINTS: BibleEndpoints = {
  freeUseApi: "https://bible.helloao.org",
  esvApi: "https://api.esv.org",
};
