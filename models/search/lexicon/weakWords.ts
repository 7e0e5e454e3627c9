import { parseWordList } from './parseList';

// A pack is too small for its word counts to show that these words are common in every kind of question.
const GENERAL_WORDS = `
  after ago always ask back bad badly before best better big come day down eight every few find first five
  four give go good happen help keep last less let little live long look lot make many mean month more
  most much myself near new next nine no off old only other out over own people person problem put same
  see seven since six small someone soon take ten think three time today tomorrow try two up use week well
  year yesterday yet`;

// "A room in Melbourne" is about renting, although only the transport guide names the city.
const PLACE_NAMES = `
  adelaide brisbane canberra darwin hobart melbourne nsw perth queensland sydney tasmania victoria
  alberta bc brampton calgary edmonton halifax manitoba mississauga montreal ontario ottawa quebec
  saskatchewan toronto vancouver winnipeg
  bavaria berlin bremen cologne dresden dusseldorf frankfurt hamburg hannover koln leipzig munchen munich
  stuttgart
  bordeaux grenoble lille lyon marseille montpellier nantes paris strasbourg toulouse
  belfast birmingham bristol cardiff edinburgh glasgow leeds liverpool london manchester sheffield
  angeles atlanta boston california chicago dallas florida francisco houston los miami nyc san seattle texas
  washington york
  american australian canadian`;

/** Words that may break a tie but should not decide the subject. */
export const WEAK_WORDS = parseWordList(GENERAL_WORDS + PLACE_NAMES);
