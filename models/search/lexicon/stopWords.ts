import { parseWordList } from './parseList';

/**
 * Words that frame a question and say nothing about its subject. Negations stay searchable, because they
 * separate "health insurance" from "no health insurance".
 */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  parseWordList(`
    a about actually again all already also am an and any anybody anyone anything are as at be because been
    being but by can could dear did do does doing done even ever for from get gets getting got had has have
    having he hello her here hers hey hi him his how i if im in into is it its ive just kindly know like
    madam may maybe me might mine must my need needed needs now of ok okay on one or our please pls plz
    possible really said say says shall she should sir so some something still tell than thank thanks that
    the their them then there these they thing things this those to told too u ur us very wanna want wanted
    wants was way we were what whats when where which while who whom why will with would you your`),
);
