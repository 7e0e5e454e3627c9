// Words that frame a question and say nothing about its subject. "No", "not" and "without" stay searchable,
// because they separate "health insurance" from "no health insurance".
const STOP_WORD_LIST = `
  a about after again all already also am an and any anyone anything are as at be because been being but by
  can could did do does doing for from get gets getting got had has have having he hello her here hers hi him his how
  i if im in into is it its ive just know like may me might mine must my myself need needs now of on one
  or our please pls possible really say said says shall she should so some someone something still tell than thank thanks
  that the their them then there these they thing this those to too us very want wants was way we were what whats
  when where which who why will with would you your`;

export const STOP_WORDS: ReadonlySet<string> = new Set(STOP_WORD_LIST.split(/\s+/));
