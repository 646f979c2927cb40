import { foldText } from "../../search/fold-text";

/** Frequent words of English, Nepali and Hindi worship lyrics. */
const COMMON_WORDS: ReadonlySet<string> = new Set(
  foldText(`a above adore again all alone always am amen an and angels are arms art as at away be bear been
  before behold bless blessed blood born bow bread break breath bright bring but by call came can
  care child christ come could cross crown cry dark day dead dear death deep did die died do done
  down each earth end ever every eye eyes face faith fall far father fear feel feet fill find fire
  flow for forever found free friend from full gave give glory go god gone good grace great had
  hail hand hands has hast hath have he heal hear heart heaven held help her here high him his hold
  holy home honor honour hope hour how i if ill im in into is it its jesus joy just keep king know
  known lamb land last lay lead led let life lift light like live long look lord lose lost love
  made make man may me men mercy might mighty mind mine more most must my name near need never new
  night no none nor not now o of off oh old on once one only or our out over own pain peace place
  power praise pray raise reign rest right rise rock run said same sang save saved savior saviour
  saw say sea see seek seen set shall she shine sight sin sing so some son song soul sound spirit
  stand still strong sun sung sweet take tell than that the thee their them then there these they
  thine thing this those thou though throne through thy till time to too true trust unto up upon us
  voice wait walk want was way we well were what when where which while who whole whom whose why
  will with word work world worship worthy would yet you your youre yours
  म मेरो मेरा मलाई हामी हाम्रो हाम्रा तिमी तिम्रो तिम्रा उनी उनको प्रभु छन् हुन् हुन्छ गर्छु गर्छौं सबै सधैं मेरी मेरे तेरा तेरी तेरे मैं हैं`).split(
    /\s+/,
  ),
);

export function isCommonWord(word: string): boolean {
  return COMMON_WORDS.has(foldText(word));
}
