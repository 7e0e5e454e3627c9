import { parseTable } from './parseList';

const NEGATIONS = `
  no: not, without, never, cannot, cant, dont, doesnt, didnt, wont, isnt, arent, wasnt, havent, hasnt,
    couldnt, wouldnt, unable;`;

// Forms that the stemmer does not bring together.
const WORD_FORMS = `
  abuse: abusive; advise: advice, adviser, advisor; apply: application, applications; beat: beaten;
  become: became; begin: began, begun; broken: broke; bring: brought; build: built;
  buy: bought; catch: caught; choose: chose, chosen; citizen: citizenship; come: came; die: died, dying;
  drive: drove, driven, driver, drivers; eat: ate, eaten; enrol: enroll; fall: fell, fallen; feel: felt;
  find: found; flee: fled; fly: flew, flown; foot: feet; forget: forgot, forgotten; freeze: froze, frozen;
  give: gave, given; go: went, gone, goes, going; hide: hid, hidden; hold: held;
  injury: injure, injured; keep: kept; leave: left; lend: lent; lose: lost; make: made; man: men;
  marry: marriage; pay: paid; pregnant: pregnancy; rent: rental, rentals; run: ran; safe: safety;
  see: saw, seen; sell: sold, sale; send: sent; sleep: slept; speak: spoke, spoken; spend: spent;
  steal: stole, stolen; take: took, taken; teach: taught; threat: threaten, threatens, threatened,
  threatening; throw: threw, thrown; tooth: teeth; violence: violent; visit: visitor, visitors; win: won;
  woman: women; write: wrote, written; expire: expiry; extend: extension; sponsor: sponsorship;
  unemployed: unemployment, jobless; scam: scammer, scammers; bus: buses; employer: employers;
  gp: gps; id: ids; officer: officers; low: lowest; racism: racist;`;

const SPELLINGS = `
  center: centre, centres; counseling: counselling, counsellor, counselor; labor: labour;
  license: licence, licences; mold: mould, mouldy, moldy; neighbor: neighbour, neighbours;
  naturalization: naturalisation, naturalise, naturalised; program: programme, programmes;
  recognize: recognise, recognised, recognition; authorization: authorisation, authorised;`;

const SYNONYMS = `
  apartment: flat, flats, apt; baby: newborn, infant, infants;
  child: children, childs, childrens, kid, kids, son, sons, daughter, daughters; childcare: daycare;
  class: lesson, lessons; doctor: dr, physician; employer: boss, bosses; government: govt, gov;
  information: info; mother: mum, mom, mama; father: dad, papa; medicine: medication, medications, meds;
  partner: husband, wife, spouse, spouses, wives; phone: cellphone, telephone, smartphone;
  someone: somebody; university: uni; afraid: scared, frightened; sick: ill; cheap: cheaper, cheapest;
  refuse: reject, rejected, rejection, deny, denied, declined;`;

/** Maps a word to the one that stands for it, in articles and queries alike. */
export const EQUIVALENT_WORDS: ReadonlyMap<string, string> = new Map(
  parseTable(NEGATIONS + WORD_FORMS + SPELLINGS + SYNONYMS).flatMap(({ head, items }) =>
    items.map((item) => [item, head] as const),
  ),
);
