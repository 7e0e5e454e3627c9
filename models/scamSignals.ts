import { foldText } from './text';

/** Each value is also the slug of a global scam article. */
export type ScamSignal = 'gift-cards' | 'crypto' | 'sign-in-code' | 'passport' | 'advance-payment';

// The patterns run on folded text (see foldText) and cover the interface languages.
const SEND_VERB =
  /\b(send|give|share|forward|tell|text me|read me|hand over|upload|leave your|envi|mand|dame|dime|envoy|donne|schick|gib|geben)|надішл|надісл|відправ|скинь|скаж|ارسل|اعط/;
const PAY_VERB =
  /\b(pay|paid|buy|transfer|wire|invest|pag[aou]|compr[ae]|inviert|achet|zahl|bezahl|kauf|uberweis)|оплат|сплат|купи|купі|переказ|перекаж|інвест|ادفع|حول|اشتر|استثمر/;
const DEMAND =
  /\b(i|we)('ll| will)? (just |also )?(need|want|require|keep|hold)\b.*\b(your|the code)|\bwhat('s| is) (the|your)\b/;

const GIFT_CARD =
  /gift ?-?card|(itunes|steam|google play|apple|amazon) (card|voucher)|tarjetas? (de )?regalo|cartes?[ -]cadeau|geschenkkarte|gutscheinkarte|подарунков\S* карт|بطاق\S* (ال)?هد/;
const CRYPTO =
  /bitcoin|crypto(?!graph)|cripto|krypto|\b(btc|usdt|ethereum|binance)\b|крипт|біткоі|بيتكوين|عملات رقميه/;
const SIGN_IN_CODE =
  /(sign.?in|log.?in|verification|security|confirmation|one.?time|sms|digit) code|\botp\b|code (that )?(you|i|we) (just )?(got|received|sent)|codigo de (verificacion|acceso)|code de (verification|connexion)|(bestatigungs|anmelde)code|код (підтвердження|для входу|з смс)|رمز (التحقق|الدخول)/;
const PASSPORT =
  /\b(your|ur|me|us) (\w+ )?passport|[ts]u pasaporte|(ton|votre) passeport|(dein|ihr)\w* (reise)?pass\b|паспорт|جواز/;
const ADVANCE =
  /in advance|up.?front|advance (payment|fee)|(deposit|money|fee|rent|pay) first|before (you |the |any )?(view|see|visit|start|arriv)|(processing|reservation|holding) fee|to (hold|reserve|secure) (the|it|your)|por adelantado|[dl]'avance|im voraus|vorkasse|наперед|передоплат|مقدما|عربون/;
const MONEY =
  /money|deposit|\bfee|\brent\b|[$€£]|\b(usd|eur|euros?|dollars?|pounds?)\b|dinero|argent|geld|kaution/;
const CASH_TRANSFER = /western union|moneygram/;

/** Names the kind of scam that `text` resembles. It needs a request, not just a mention of the subject. */
export function findScamSignal(text: string): ScamSignal | null {
  const folded = foldText(text)
    .replace(/’/g, "'")
    .replace(/thank(s| you) in advance/g, '');
  const asksToSend = SEND_VERB.test(folded) || DEMAND.test(folded);
  const asksToPay = PAY_VERB.test(folded) || (asksToSend && MONEY.test(folded));

  if ((asksToSend || asksToPay) && GIFT_CARD.test(folded)) return 'gift-cards';
  if ((asksToSend || asksToPay) && CRYPTO.test(folded)) return 'crypto';
  if (asksToSend && SIGN_IN_CODE.test(folded)) return 'sign-in-code';
  if (asksToSend && PASSPORT.test(folded)) return 'passport';
  if ((asksToSend || asksToPay) && CASH_TRANSFER.test(folded)) return 'advance-payment';
  return asksToPay && ADVANCE.test(folded) ? 'advance-payment' : null;
}
