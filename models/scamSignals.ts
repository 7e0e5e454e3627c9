import { foldText } from './text';

/** Each value is also the slug of a global scam article. */
type ScamSignal = 'gift-cards' | 'crypto' | 'sign-in-code' | 'passport' | 'advance-payment';

function combinePatterns(...alternatives: RegExp[]): RegExp {
  return new RegExp(alternatives.map((pattern) => pattern.source).join('|'));
}

// The patterns run on folded text (see foldText). English comes first, then the other interface languages.

const CLAUSE_BOUNDARY = /[.,:](?!\d)|[!?;\n،؟]| - | (?:and|but|so|then|just(?= send| pay| buy)) /;

/** A clause that warns against a request, and so uses its words without making it. */
const ADVICE = combinePatterns(
  /^(?!if you |why ).*(\bnever|\bnot|n't|\bdont|\bno need to) (ever |have to )?(pay|send|share|give|buy|transfer|wire|hand|tell|invest|ask|take|accept|keep|let|need|charge)/,
  /\b(someone|somebody|anyone|anybody|people who|nobody|no one|no (real|honest|genuine) \w+|scammers) (\w+ ){0,2}(ask|want|tell|demand)/,
  /\b(illegal|not allowed|beware|careful (with|of)|watch out for)\b|\bno (\w+ )?fees?\b/,
  /\b(nunca|jamas|jamais|niemals|nie)\b|ніколи/,
);

const SEND_VERB = combinePatterns(
  // 'The office will send ...' reports an action and asks for none.
  /\b(?<!(?<!you) will )(send|give|share|forward|tell|provide|upload|reply with|hand over|leave your)\b/,
  /\b(text|read|whatsapp|e-?mail|dm) (me|us|it|a|your)\b/,
  /\b(i|we)('ll| will)? (just |also )?(need|want|require|keep|hold)\b.*\b(your|the code)\b/,
  /\bwhat('?s| is) (the|your)\b/,
  /\b(envi[ae]|mand[ae](me|r|s)?\b|dame|dime|envoy|envoi|donne|schick|sende|gib\b|geben)/,
  /надішл|надісл|відправ|скинь|скаж|ارسل|اعط/,
);
const PAY_VERB = combinePatterns(
  /\b(pay|payment|payable|paid|buy|purchase|transfer|wire|invest|settled?|deposit (the|it|\d+))\b/,
  /\b(i|we) (only )?(accept|charge|require)\b/,
  /\b(pag[aou]|compr[ae](r|me)?\b|inviert|paye[rz]?\b|achet|investi[rs]|zahl|bezahl|kauf|uberweis)/,
  /оплат|сплат|купи|купі|переказ|перекаж|інвест|ادفع|حول|اشتر|استثمر/,
);
/** Too general to count beside everyday subjects, but enough beside an untraceable way to pay. */
const GENERAL_REQUEST = /\b((can|could|will) you|need you to|please|pls|kindly|go to)\b|^(use|get)\b/m;

const GIFT_CARD = combinePatterns(
  /gift ?-?card|(itunes|steam|google play|apple|amazon|razer gold) (card|voucher)|paysafe|neosurf|transcash/,
  /tarjetas? (de )?regalo|cartes?[ -]cadeau|geschenkkarte|gutscheinkarte|подарунков\S* карт|بطاق\S* (ال)?هد/,
);
const CRYPTO = combinePatterns(
  /bitcoin|crypto(?!graph)|\b(btc|usdt|usdc|tether|ethereum|binance)\b/,
  /\bcripto|krypto|крипт|біткоі|بيتكوين|عملات رقميه/,
);
const WALLET_ADDRESS = /\b(bc1[a-z0-9]{25,60}|0x[a-f0-9]{40})\b/;
const SIGN_IN_CODE = combinePatterns(
  /(sign.?in|log.?in|verification|security|confirmation|one.?time|sms|digit|2fa) code|\botp\b/,
  /(code|digits) (that )?(you|i|we) (just )?(got|get|received?|sent)|(sent you|get|got|received?) a code/,
  /(code|number|digits) (in|from) (the|that|your) (sms|text)|your ((?!wi-?fi)\w+ ){0,2}(password|pin)\b/,
  /codigo de (verificacion|acceso)|code de (verification|connexion)|(bestatigungs|anmelde)code/,
  /код (підтвердження|для входу|з смс)|رمز (التحقق|الدخول)/,
);
const IDENTITY_DOCUMENT = combinePatterns(
  /\b(your|ur|me|us) (\w+ )?passport|\b(your|ur) (id|identity card|residence (permit|card))\b/,
  /[ts]u pasaporte|(ton|votre) passeport|(dein|ihr)\w* (reise)?pass(es)?\b|паспорт|جواز/,
);
const DOCUMENT_COPY = /\b(photo|picture|pic|scan|copy|selfie) (of|with) (your|ur)\b/;
const ADVANCE = combinePatterns(
  /in advance|up.?front|advance (payment|fee)|(deposit|money|fee|rent|pay) first|first you (send|pay)/,
  /(deposit|money|fee) (now|today|tonight|immediately|right away)/,
  /before (you |the |any )?(can )?(view|see|visit|start|arriv)|(no|without( a)?) viewing|(post|mail|ship) (you )?the keys?/,
  /(processing|reservation|holding|registration|training|release|activation|admin|placement) (fee|charge)/,
  /to (hold|reserve|secure|guarantee) (the|it|your)/,
  /por adelantado|[dl]'avance|im voraus|vorkasse|наперед|передоплат|مقدما|عربون/,
);
const MONEY =
  /money|deposit|\bfees?\b|\brent\b|[$€£]|\b(usd|eur|euros?|dollars?|pounds?)\b|dinero|argent\b|geld|kaution/;
const CASH_TRANSFER = /western union|moneygram/;

function listClausesWithoutAdvice(text: string): string[] {
  return foldText(text)
    .replace(/thank(s| you) in advance/g, '')
    .split(CLAUSE_BOUNDARY)
    .map((clause) => clause.trim().replace(/\s+/g, ' '))
    .filter((clause) => !ADVICE.test(clause));
}

/** Documents come up in most honest advice, so the verb must share their clause unless a copy is meant. */
function isDocumentRequest(clause: string, message: string): boolean {
  return IDENTITY_DOCUMENT.test(clause) && SEND_VERB.test(DOCUMENT_COPY.test(clause) ? message : clause);
}

/** Names the kind of scam that `text` resembles. It needs a request, not just a mention of the subject. */
export function findScamSignal(text: string): ScamSignal | null {
  const clauses = listClausesWithoutAdvice(text);
  const message = clauses.join('\n');
  const asksToSend = SEND_VERB.test(message);
  const asksToPay = PAY_VERB.test(message) || (asksToSend && MONEY.test(message));
  const isRequest = asksToSend || asksToPay || GENERAL_REQUEST.test(message);

  if (isRequest && GIFT_CARD.test(message)) return 'gift-cards';
  if ((isRequest && CRYPTO.test(message)) || WALLET_ADDRESS.test(message)) return 'crypto';
  if (asksToSend && SIGN_IN_CODE.test(message)) return 'sign-in-code';
  if (clauses.some((clause) => isDocumentRequest(clause, message))) return 'passport';
  if (isRequest && CASH_TRANSFER.test(message)) return 'advance-payment';
  return asksToPay && ADVANCE.test(message) ? 'advance-payment' : null;
}
