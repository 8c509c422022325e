/** Where the driver wants to go: to a named place, a saved one, or the nearest of a kind. */
import { keysOf } from '../../symbol';
import { wordsOf } from '../../text';
import type { Intent } from '../intent';
import type { NearbyCategory } from '../nearby';
import { anywhere, either, opening, whole, wordSet, type Utterance } from './utterance';

const DISH = either(
  'coffee|pizza|burgers?|sushi|tacos?|sandwich(?:es)?|kebab|curry|ice cream|fish and chips',
);

const KINDS: Record<NearbyCategory, RegExp> = {
  food_truck: anywhere(
    '(?:food|taco|burger|lunch|snack|kebab) ?(?:trucks?|trucs?|tracks?|vans?|carts?|stalls?|wagons?)|street food',
  ),
  charger: anywhere(`
    (?:(?:ev|e v|evie|electric(?: car| vehicle)?|car|fast|rapid) )?(?:(?:super ?)?chargers?|(?:re)?charg(?:e|ing)(?: (?:stations?|points?|spots?|ports?))?)|
    chargepoint|ev stations?|plug (?:\\w+ ){0,2}in|batterys? (?:is )?(?:\\w+ )?(?:low|dying|flat|dead|empty)|(?:low(?: on)?|top up (?:the|my)) battery`),
  fuel: anywhere(`
    (?:gas|petrol|fuel(?:l?ing)?|filling|service|guess|gass|patrol|petro|petal) ?(?:stations?|pumps?|stops?|garage)|
    (?:gas|petrol|fuel) light (?:is|(?:just )?came|has come) on|gas(?:oline)?|petrol|petrel|diesel|unleaded|(?:re)?fuel|servo|(?:fill|top) (?:\\w+ ){0,2}(?:up|tank)|
    (?:running )?on (?:empty|fumes)|tanks? (?:is )?(?:\\w+ )?(?:low|empty)`),
  pharmacy: anywhere(
    '[pf]h?armac(?:y|ies)|chemists?|drug ?stores?|prescriptions?|medicine|medication|aspirin|painkillers|paracetamol|ibuprofen',
  ),
  parking: anywhere(`
    parking(?: (?:lots?|garages?|spots?|spaces?|structure|places?))?|car ?parks?|multi ?store?y|(?<=\\b(?:i|we|can|(?:\\w*where|place|spot|need|want) to) )park|(?:park|leave) (?:the|my) car`),
  food: anywhere(
    `(?:fast )?food|restaurants?|diners?|cafes?|eat(?:ery)?|hungry|hungary$|starving|famished|peckish|breakfast|brunch|lunch|dinner|supper|
    meal|snacks?|bite|grub|take ?(?:away|out)|drive (?:thru|through)`,
    DISH,
  ),
};
const NAMES_DISH = anywhere(DISH);

const NEARBY = either(`
  near ?by|near (?:me|us|here)|close (?:by|to (?:me|us|here))|a?round here|in (?:the|this) area|
  (?:on|along) (?:the|my|our|this) (?:way|route)|en route`);
const SEEKING_WORDS = new RegExp(
  `^(?:an? |any |(?:the |my )?(?:nearest|closest|nearby) )+| ${NEARBY}$`,
  'g',
);
const IS_NEAR = anywhere(NEARBY, 'near(?:est)?|closest|close$|closet|next|around$|ahead|coming up');
const SEEKS = anywhere(`
  find|locate|search|look(?:ing)? for|needs?|want|could (?:use|do with|go for)|fancy|craving|(?:low|short) on|out of|
  where (?:can|could|do|should|to)|(?:some|any) ?(?:where|place)|stop for|time (?:for|to)|(?:i am|we are|were|kids are) (?:\\w+ ){0,2}(?:hungry|starving)`);
const IS_GENERAL = anywhere(`
  ^(?:why|who|when)|^how (?:much|many|does|often|do(?! (?:i|we) get to)|long does)|what (?:kind|sort|type|does|time)|prices?|cost|not (?:need|want|hungry)|find out`);

/** Words that leave a kind of place unnarrowed. */
const PLAIN_WORDS = wordSet(`
  a an the some any me us i we my our am is are there where to for of on at in up it get go grab buy
  have got take show give list pick stop find locate search look looking need want would like let can
  nearest closest closet near nearby close by next here around local good decent nice cheap cheapest
  cheaper best quick open free public 24 hour late night all place places spot somewhere something
  options car really very so getting running almost nearly more and with use out soon fast asap badly today tonight
  first anywhere ahead available filled again already yet`);

function readKind({ text, quote }: Utterance, isSought: boolean): Intent | undefined {
  for (const category of keysOf(KINDS)) {
    const found = KINDS[category].exec(text);
    if (!found) continue;
    const before = wordsOf(text.slice(0, found.index));
    const after = wordsOf(text.slice(found.index + found[0].length).replace(SEEKING_WORDS, ''));
    const isPlain = (word: string) => PLAIN_WORDS.has(word) || KINDS[category].test(word);
    if (!isSought && ![...before, ...after].every(isPlain)) return undefined;

    // "Café Brasilero" and "Food Lion" are names.
    if (after.length === 1 && !isPlain(after[0]!)) return undefined;

    const name = before.slice(before.findLastIndex(isPlain) + 1);
    const dish = category === 'food' ? NAMES_DISH.exec(text)?.[0] : undefined;
    const query = name.length > 0 ? quote([...name, found[0]].join(' ')) : dish;
    return { kind: 'nearest', category, ...(query && { query }) };
  }
  return undefined;
}

export function readNearest(utterance: Utterance): Intent | undefined {
  const { text } = utterance;
  return IS_GENERAL.test(text)
    ? undefined
    : readKind(utterance, IS_NEAR.test(text) || SEEKS.test(text));
}

const WISH = either(`
  (?:i |we )?(?:really )?(?:would like|want|need|have|have got|got|am trying|are trying) to|let us|
  (?:can|could|shall) (?:i|we)(?: get| have)?|(?:it is )?time to|i am|we are|were|(?:i |we )?(?:need|want|would like)`);
const GO = either(`
  (?:navigate|navigating|navigator|take|taking|bring|drive|driving|get|guide|direct|lead|route|root|reroute|point|run|map)(?: me| us)?|
  go|going|head|heading|headed|travel|return|off|
  (?:(?:get|give|show|find|tell|start|begin|plan|plot|set|map|calculate|pull up|change|what is)(?: me| us)? )?(?:an? |the |my |our |some )?(?:new |best |fastest |quickest |shortest |driving )?(?:directions?|route|root|way|course|navigation|navigating|trip|destination|gps|sat ?nav(?:igation)?)|
  (?:(?:show|tell) (?:me|us) |do you know )?how (?:do |can |would )?(?:i|we|you|to) (?:get|drive|go)`);
const BACK = '(?: (?:back|over|straight|on|down|up|out))*';
const GOES_TO = whole(
  `(?:${WISH} )?(?:${GO}${BACK} (?:to|too|two|2|towards?|for)|goto|navigate|(?:take|drive|get) (?:me|us)(?= (?:down|up) ?town)|set (?:the |my )?destination(?: as)?) (.+)`,
);
const LOOKS_FOR = whole(`
  (?:${WISH} )?(?:find(?: me| us)?(?! out)|locate|search(?: for)?|look(?:ing)? (?:for|up)|where is|where can i find|visit|put in) (?!my |if |how |what )(.+)|
  to (the .+)|
  (?:.* )?((?:nearest|closest) .+)|(?:is there |are there )?(.+ ${NEARBY})`);

const SAVED = {
  home: 'home|(?:my|our|the) (?:home|house|place|flat|apartment)(?: address)?',
  work: 'work|office|(?:my|our|the) (?:work(?: ?place)?|office|job|place of work)(?: address)?',
};
const SAVED_PLACES = keysOf(SAVED).map((place) => ({
  place,
  pattern: whole(
    `(?:${WISH} )?(?:${GO}${BACK} |back )?(?:(?:to|too|two|2|for|into|in to) )?${either(SAVED[place])}`,
  ),
}));

const ANY_ONE = opening('an?|some|any|somewhere|(?:the )?(?:nearest|closest|next)');

function navigateTo(place: string, { quote }: Utterance): Intent {
  const name = place.replace(SEEKING_WORDS, '');
  return /^(?:to|the|me|us|me to)$/.test(name)
    ? { kind: 'unknown' }
    : { kind: 'navigate', query: quote(name) };
}

/** "Take me to…". Whatever follows is a place, even if it is called Police or Weather. */
export function readJourney(utterance: Utterance): Intent | undefined {
  const saved = SAVED_PLACES.find(({ pattern }) => pattern.test(utterance.text));
  if (saved) return { kind: 'saved', place: saved.place };
  const place = GOES_TO.exec(utterance.text)?.[1];
  if (!place) return undefined;
  const isSought = ANY_ONE.test(place) || place.search(SEEKING_WORDS) >= 0;
  return readKind({ ...utterance, text: place }, isSought) ?? navigateTo(place, utterance);
}

/** "Find…" and "where is…", once it is clear that they ask for nothing else. */
export function readSearch(utterance: Utterance): Intent | undefined {
  const place = LOOKS_FOR.exec(utterance.text)?.slice(1).find(Boolean);
  // "The closest planet to the sun" is near to something other than the driver.
  return place && !/\b(?:nearest|closest)\b.* to (?!me|us|here)/.test(place)
    ? navigateTo(place, utterance)
    : undefined;
}
