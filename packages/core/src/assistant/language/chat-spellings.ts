import { type Token, tokenize } from "./tokens";

/** Each word, then its chat spellings that are too short or too distant to match as typos. */
const SPELLINGS = `have hav hv, give giv gv, make mak mk, how hw, what wat wht wot, next nxt, from frm, song sng, songs sngs, verse vrs, read rd, please pls plz,
  kill kil kll kiil, killing kiling killin, killed kiled, kills kils, die dy diee dieee, with w, lot alot, dying dieing dyin, dead ded, live liv, living livin, life lyf lif lyfe,
  want wnt wan wnat, wanna wana wna, gonna gona gna, dont dnt, cant cnt, never nvr, anymore nemore anymor, myself meself myslf mself mysef, herself hersef, himself hisself,
  hurt hrt hert, hurts hrts herts, cut cutt, cutting cuttin cuting, hits hts hitz, hitting hittin hiting, beats beets, beating beatin, hang hng, end ened, ending endin, pills pils pilz, raped rapd,
  breathing breathin brething, bleeding bleedin, blood blod blud, friend frnd frend, tonight tonite tnite, nobody nobdy, everyone evryone, husband hsbnd, tired tierd,
  nahi nahee nhin, mujhe muje mjhe mujhko mereko, jeena jena, khud khudko khudh, khatam khatm khtm, zindagi zndgi jindgi zindgi, chahta chata chahata, chahti chahati,
  malai mlai malae, marna mrna, chaina chhaina xaina xena chhena chena, bachna bachhna baxna`;

const TOKENS_BY_SPELLING = new Map(
  SPELLINGS.split(",").flatMap((group) => {
    const [word, ...spellings] = tokenize(group);
    return spellings.map(({ term }) => [term, word!]);
  }),
);

/** Returns `token` with the term and forms of the word that it abbreviates, if any. */
export function expandChatSpelling<Word extends Pick<Token, "term">>(token: Word): Word {
  const word = TOKENS_BY_SPELLING.get(token.term);
  return word ? { ...token, term: word.term, forms: word.forms } : token;
}
