/**
 * A false report warns every driver behind for nothing, so naming a hazard is not enough. Anything
 * that asks, denies, supposes, remembers or names a place is out. What remains is filed only if it
 * reads as a scene on the road: the plainer it is that it does, the more strange words it may hold.
 */
import { wordsOf } from '../../text';
import type { Intent } from '../intent';
import { findHazard, isSceneWord, ROAD, type Mention } from './hazardWords';
import { anywhere, either, opening, QUESTION_OPENING, type Utterance } from './utterance';

const ORDER = either(`
  report(?:ing|s(?! of))?(?! on\\b)|mark(?:ing)?|log|flag|add|file|submit|post|record|note|tag|pin|put (?:in|down)|
  (?:send|make|create) (?:in )?an?(?= (?:\\w+ ){0,2}report)|
  (?:warn|tell|alert|notify|let) (?:the )?(?:other |the )?(?:drivers|others|people|everyone|everybody|folks|them)(?: know)?`);
const OPENS_WITH_ORDER = opening(
  `(?:(?:i |we )?(?:would like|want|wanted|need|have|have got|got|am going) to |let (?:me|us) |i am )?${ORDER}(?: (?:an? )?report)?(?: about| of| for| that)?`,
);
const ENDS_WITH_ORDER = /\b(?:(?:can|could) you )?(?:report|mark|log|flag) (?:it|that|this|them)$/;

const SIGHTING = opening(`
  (?:(?:watch|look) out|heads up|(?:be )?careful|caution|beware(?: of)?|warning|danger|attention|slow down|look)(?: for (?:an?|the|that|this))?|
  mind the|(?:it )?looks like|(?:there|their|here) (?:is|are|has been|have been|(?:seems|appears) to be)|
  (?:i |we )?(?:have |can )?(?:just )?(?:(?<!^)see|saw|(?<!^)seen|spotted|noticed|found|(?<!^i (?:have )?(?:just )?)got|hit|passed|past|(?:drove|driven|went|gone|ran) (?:past|by|over|through)|came across|witnessed)|
  (?:i am |we are |were )?(?:just )?(?:seeing|passing|approaching|(?:driving|going) past|coming up (?:on|to))`);

const HERE = anywhere(`
  ahead|a head|(?<!(?:a?round|near) )here|coming up|in front of (?:me|us)|(?:north|south|east|west) ?bound|
  (?:on|to) (?:the|my|our|your) (?:left|right)|(?:my|this|our|current) (?:location|position|spot)|
  (?:the|this|that|left|right|middle|center|centre|fast|slow|hard|next|both|slip|two|on|in) ${ROAD}|
  (?:other|opposite) side|blocking traffic|parked|at the lights`);

/** "On Elm Street" and "on the M4" say where, whatever the name. */
const NAMED_ROAD =
  /\b(?:on|at|near|by|off) (?:the )?(?:(?:\w+ ){1,2}(?:street|st|road|rd|avenue|ave|boulevard|drive)|[aim] ?\d+|route \d+)\b/g;

const ASKS = anywhere(`
  what|why|how|who|which|where|when|whether|any|anyone|wonder(?:ing)?|or not|huh|you say|(?<!there )(?:is|are|was) (?:there|it|that|they)$|
  (?:is|are) there|(?:ahead|here|there) (?:right|yeah|correct)$`);
const DENIES = anywhere(`
  no|not(?! moving)|never|none|nothing|nobody|neither|nor|nope|nah|without|zero|free|false|fake|wrong|
  mistake|kidding|joking|joke|test(?:ing)?|gone(?! off the)|clear(?:ed)?|fixed|filled|repaired|removed|towed|
  (?:ha(?:ve|s)|just|already|police|cops?|they) left(?! lane| side| hand| shoulder)|(?:is|all) over$|
  by accident|on accident|(?:almost|nearly) (?:had|got|caused|crashed|wrecked|collided|hit|an?)|(?:near|close) (?:miss|call)`);
const SUPPOSES = anywhere(`
  if|unless|in case|would(?! like to)|should|will|going to (?:be|have|crash|get|cause)|about to|hope(?:fully)?|
  wish|imagine|suppose|pretend|bet|usually|always|often|sometimes|normally|every|hate|love|afraid|
  scared|worried|i like|(?:i am|we are|he is|she is|you are) (?:an?|the)`);
const IS_HEARSAY_OR_PAST = anywhere(`
  heard|said|says?|told|according|apparently|news|radio|tv|movie|film|song|game|video|dream|reported|
  yesterday|earlier|ago|last|used to|once|had|this morning|tomorrow|later|tonight|week(?:end)?|month|year|
  (?:mon|tues|wednes|thurs|fri|satur|sun)days?|(?:was|were)(?! \\w+ing| just)|(?:at|my|our) (?:home|house|work|office|driveway)`);
const WANTS_SOMETHING_ELSE = anywhere(`
  call(?:ing)?|phone|dial|ring|text|contact|play|avoid|show|find|search|list|remind|explain|define|
  (?:tell|warn|alert|notify|let) (?:me|us)(?! report)|(?:check|look|looking|scan) for|^check|^stop|^get|^send (?!an? |in )|
  (?:need|want) (?:an?|the|police)|(?:turn|switch|put) (?:\\w+ ){0,3}o(?:n|ff)(?! the map)|enable|disable|open|mute|cancel|undo|
  delete|remove|ignore|forget|scratch|alerts|warnings|(?<!^)reports|settings|navigate|directions to|(?:take|get) (?:me|us)`);

/** After a hazard's word, these make it part of a name: Police Station, Crash Lane, hazard lights. */
const NAME_ENDING = opening(`
  stations?|departments?|dept|headquarters|hq|precinct|academy|office|museum|memorial|shop|store|club|
  cafe|bar|grill|pub|inn|diner|restaurant|course|repairs?|cent(?:er|re)(?! lane)|clinic|(?:and )?emergency|
  (?:state |national )?park|lake|creek|hill|county|(?:road|street|lane|bridge|corner|highway|junction|tunnel)(?! (?:is )?(?:blocked|closed))|
  avenue|drive|way|lights?(?! on| flashing)|insurance|lawyer|rates?`);

/** "More on the crash" and "my camera" speak of something known, not of something just seen. */
const IS_KNOWN_THING =
  /. (?:the|that|this)$|\b(?:my|our|your|his|her)\b(?! (?:left|right|lane|side))/;
/** "Police are great" is an opinion; "police are parked here" is a sighting. */
const IS_OPINION =
  /^(?:is|are) (?!(?:\w+ing|\w+ed|sat|set|up|out|on|at|in|by|here|ahead|just|right|all|everywhere)\b)/;
const IS_OFF_THE_ROAD =
  /\b(?:in|on|of|with) (?:my|our|your|his|her) (?!left|right|lane|side|way|route|direction)/;
const IS_ON_A_SIGN = /\bon (?:the|that|an?) (?:\w+ )?signs?$/;
/** It was cut short, or it asks for something to be switched: "hazards on". */
const DANGLES = /(?:^|(?<!lights) )(?:on|off|in|at|is|are|an?|the)$/;
const MERELY_REFERS = opening('the|that|this|i|we|to|it');
const MAY_BE_A_SEARCH = anywhere(
  '^next|near ?by|near (?:me|us|here)|a?round(?: here)?$|(?:my|our|the) (?:route|way)$|area',
);
/** A strange word between these and the hazard can only describe it: "a whopping pothole". */
const ADJECTIVES = /\b(?:an?|some|another)(?: (?!(?:the|of|for|with|about|on|in|to)\b)\w+){0,3}$/;

const STRANGE_WORDS_PER_SIGN = 2;

const countStrange = (text: string) => wordsOf(text).filter((word) => !isSceneWord(word)).length;
const isOrder = (text: string) => OPENS_WITH_ORDER.test(text) || ENDS_WITH_ORDER.test(text);
const without = (text: string, ...parts: RegExp[]) =>
  parts.reduce((rest, part) => rest.replace(part, '').trim(), text);

function readsAsScene(text: string, mention: Mention): boolean {
  // "Watch out, there is…" announces twice.
  const before = without(mention.before, OPENS_WITH_ORDER, SIGHTING, SIGHTING, NAMED_ROAD);
  const rest = without(mention.after, ENDS_WITH_ORDER, NAMED_ROAD);
  const after = isOrder(text) ? without(rest, /^report/) : rest;
  const isAnnounced = isOrder(text) || SIGHTING.test(text);
  const isHere = HERE.test(text) || text.search(NAMED_ROAD) >= 0;
  const signs = isHere ? 1 + Number(isAnnounced) : Number(/\breport/.test(text));

  const faults = [
    IS_KNOWN_THING.test(before),
    IS_ON_A_SIGN.test(text),
    [IS_OPINION, IS_OFF_THE_ROAD, DANGLES].some((pattern) => pattern.test(after)),
    !isAnnounced && MAY_BE_A_SEARCH.test(text),
    !isAnnounced && !isHere && MERELY_REFERS.test(before) && !/ (?:is|are) /.test(mention.name),
    // A strange word beside the hazard's makes something else of it: "app crash", "Crash Burger".
    countStrange(`${without(before, ADJECTIVES)} ${after.split(' ')[0]!}`) > 0,
    countStrange(`${before} ${after}`) > signs * STRANGE_WORDS_PER_SIGN,
  ];
  return !faults.includes(true);
}

const HEDGES = anywhere(
  'think|thought|guess|reckon|believe|maybe|perhaps|possibl[ey]|probably|might|may|could be',
);
/** "Thanks, officer" and "oops, accident" are no sightings, though only the hazard is left of them. */
const COURTESY = anywhere('thanks?|sorry|oops|whoops|hello|hi|good|great|excuse|help|yes|sure');
/** "Just a camera" is said to a passenger. */
const PLAYS_DOWN = /\b(?:just|only) an?$/;
const ASKS_LEAVE = opening('(?:can|could|may) (?:i|we) report');

/** A report, or a doubt that the driver can settle, or nothing where no report can be meant. */
export function readReport(utterance: Utterance): Intent | undefined {
  const { text, leadIn, hasQuestionMark, isRequest } = utterance;
  const mention = findHazard(text);
  if (!mention || NAME_ENDING.test(mention.after)) return undefined;
  const vetoes = [ASKS, DENIES, SUPPOSES, IS_HEARSAY_OR_PAST, WANTS_SOMETHING_ELSE];
  if (vetoes.some((veto) => veto.test(text))) return undefined;

  const doubt: Intent = { kind: 'unknown', perhaps: mention.type };
  if (ASKS_LEAVE.test(text)) return doubt;
  if (QUESTION_OPENING.test(text) || (isRequest ? !isOrder(text) : hasQuestionMark))
    return undefined;
  if (text === mention.name && !text.includes(' ') && COURTESY.test(leadIn)) return doubt;
  if (PLAYS_DOWN.test(leadIn + mention.before) && !mention.after) return doubt;
  // "Can you report potholes?" may ask only whether that is possible.
  if (isRequest && text === `report ${mention.name}` && text.endsWith('s')) return doubt;
  // "A crash, I mean police" leaves it open which of the two was meant.
  if (HEDGES.test(text) || /\b(?:i meant?|sorry|or)\b/.test(text)) return doubt;
  return readsAsScene(text, mention) ? { kind: 'report', hazardType: mention.type } : doubt;
}
