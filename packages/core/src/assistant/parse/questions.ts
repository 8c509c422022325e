/** What the assistant can be asked about the weather and the drive, and everything else. */
import type { Intent } from '../intent';
import { findHazard } from './hazardWords';
import { anywhere, either, opening, QUESTION_OPENING, whole, type Utterance } from './utterance';

const SKY = either(`
  rain(?:ing|y)?|snow(?:ing|y)?|sunny|cloudy|overcast|fog(?:gy)?|windy|storm(?:s|y|ing)?|hail(?:ing)?|sleet|
  drizzl(?:e|ing)|pouring|showers|thunder(?:storms?)?|freezing|hot|cold|warm|chilly|humid|dry|wet|nice`);
const WEATHER = anywhere(`
  weathers?|wether|(?:the|^) ?whether(?! or| i | we )|forecast|umbrella|brolly|(?:need|bring|take|wear) (?:an?|my) (?:jacket|coat|raincoat)|
  (?:^|the |current |outside )temp(?:erature)?(?! of)|what temperature (?:is it|will it)|how many degrees (?:is it|out|outside|will it)|
  (?:is it|will it|it is going to|it going to|if it (?:is|will)) (?:\\w+ ){0,4}${SKY}(?! to )|how ${SKY} (?:is it|will it|it is)|
  (?:chance of|any|expect(?:ing)?|there be|there an?|is there) (?:rain|snow|storms?|fog|showers)|(?:is it|it be) (?:like|looking) (?:out|outside|where|when)|is the sun (?:out|shining)`);
const AT_DESTINATION = anywhere(`
  destinations?|arrive|arrival|arriving|where (?:\\w+ ){1,2}(?:going|headed|heading|driving)|(?:other|far|journeys) end|
  end of (?:the|my|our|this)|at the end|(?<!is |will |are |out )(?:there|their)`);
/** Only the weather here and at the destination can be looked up. */
const ELSEWHERE = anywhere(`
  (?:in|at|for|on) (?!the |this |my |our |an? |here|town|today|tonight|tomorrow|later|present|right|current|\\w+day|\\d)\\w+|
  ^(?:why|who)|what (?:causes|makes)|difference|how (?:does|do|are) (?!the weather)`);

export function readWeather({ text }: Utterance): Intent | undefined {
  if (!WEATHER.test(text)) return undefined;
  if (AT_DESTINATION.test(text)) return { kind: 'weather', at: 'destination' };
  return ELSEWHERE.test(text) ? undefined : { kind: 'weather', at: 'here' };
}

const LIMIT = anywhere(`
  speed ?limits?(?! in (?!this|here))|(?:^|the |current |posted )limit(?! of| (?:is )?(?:on|for) my)|(?:max|maximum|legal|allowed|posted) speed(?! of)|
  how fast (?:can|may|should|am|are) (?:i|we|you)(?! going| driving| get)|how fast (?:i|we) (?:can|am allowed)|
  what speed (?:can|should|am|is)|the speed (?:here|on this|along)|is (?:this|it) an? \\w+ zone|(?:am i|are we) (?:speeding|(?:going|driving) too fast)`);

const ETA = anywhere(`
  eta|e t a|arrival(?: time|$)|time of arrival|(?:when|what time|how soon|how long|how far)\\b.*\\b(?:(?:i|we|you) (?:\\w+ ){0,3}arriv(?:e|ing)|(?:get|be|getting|are|am|were) (?:there|their|in$|home|to work)|destination)|
  how (?:far|close) (?:away |out )?(?:are we|am i)$|how much (?:longer|further|farther|more time)|(?:are we|am i|we) (?:\\w+ )?(?:there|close)(?: yet)?$|
  (?:how (?:long|far)|time|distance|miles|kilomet(?:er|re)s|minutes) (?:\\w+ ){0,4}(?:left|remaining|to go)(?! to)|
  remaining (?:time|distance)|time to (?:the )?destination|how many more (?:miles|minutes|kilomet(?:er|re)s)|
  ^how (?:long|far)(?: (?:is|will) (?:it|this|(?:the|this) (?:trip|drive|journey))(?: going to)?(?: take| be)?)?$`);

// Were these two taken for open questions, a language model would make the answers up.
const NEXT_TURN = whole(`
  (?:(?:what|where|when|which|how far|how long)(?: is| to| until| till)? )?(?:(?:the|my|our) )?next (?:turn(?:ing)?|instruction|direction|step|man(?:eu|oeu)v(?:er|re))|
  (?:(?:where|when|which way) (?:do|should) (?:i|we) (?:turn|go|exit|get off)|(?:what|which) (?:exit|turn) (?:do|should) (?:i|we) take)(?: next)?`);
const WHERE_AM_I = whole(`
  where (?:am i|are we|i am|we are)|(?:what|which) (?:street|road) (?:is this|(?:am i|are we) on)|
  what is (?:my|our) (?:current )?(?:location|position)`);

const ON_THE_WAY = anywhere(`
  ahead|a head|coming up|upcoming|up the road|down the road|in front|up there|
  (?:on|along) (?:the|my|our|this) (?:way|route|root|road)|reported|(?:watch|look) out for|(?:know|worry) about$|aware of`);
const OF_THE_ROAD = anywhere(`
  anything|alerts?|reports?|warnings?|incidents?|problems?|trouble|issues|delays?|traffic|clear|dangers?|
  (?<!on |along )the (?:road|route)s?|^what (?:is|lies|else is|have we got|do we have)(?: there| up| coming| happening| going on)? (?:ahead|a head|coming up|up|down|on|along|in front|been)|^what has been`);
const WHAT_IS_AHEAD = whole(`
  what is (?:next|coming|up next)|(?:are there )?any (?:alerts|reports|warnings|incidents|traffic|delays)|road conditions|
  (?:how|what) (?:is|are|does) (?:the )?(?:roads?|route|traffic)(?: look| looking| like| look like)?|is the (?:road|way|route|coast) clear`);
const AROUND = anywhere(
  '^(?:is|are|was|were|has) there|any|near ?by|near (?:me|us)|around|here|next|still|^where (?:is|are) the|how far',
);
const A_PLACE = anywhere('stations?|departments?|shop|store|museum');
const ASKS_TO_HEAR = opening('tell|show|check|list|read|give|let me know');

export function readDriveQuestion({ text, hasQuestionMark }: Utterance): Intent | undefined {
  if (LIMIT.test(text)) return { kind: 'limit' };
  if (ETA.test(text)) return { kind: 'eta' };
  const asked = text.replace(/^(?:tell (?:me|us)|let me know|show me|do you know) /, '');
  if (NEXT_TURN.test(asked)) return { kind: 'nextTurn' };
  if (WHERE_AM_I.test(asked)) return { kind: 'whereAmI' };
  if (WHAT_IS_AHEAD.test(asked)) return { kind: 'ahead' };
  if (!hasQuestionMark && !QUESTION_OPENING.test(text) && !ASKS_TO_HEAR.test(text))
    return undefined;
  const isOfHazard = findHazard(text) !== undefined && !A_PLACE.test(text);
  const isAhead = ON_THE_WAY.test(text)
    ? isOfHazard || OF_THE_ROAD.test(asked)
    : isOfHazard && AROUND.test(asked);
  return isAhead && !/\b(?:i|to|you|not) report\b/.test(text) ? { kind: 'ahead' } : undefined;
}

const WANTS_AN_ANSWER = opening(`
  tell (?:me|us)|explain|define|describe|translate|convert|calculate|spell|name|list|give me|recommend|
  suggest|compare|summari[sz]e|teach me|remind me (?:what|who|how|when|where)|find out|
  \\d+ (?:plus|minus|times|divided|percent)|(?:the )?(?:meaning|definition|capital|population) of`);

/** "Do not report that" opens like a question, and one word alone is more likely a mishearing. */
export const isOpenQuestion = ({ text, hasQuestionMark }: Utterance): boolean =>
  text.includes(' ') &&
  (hasQuestionMark ||
    WANTS_AN_ANSWER.test(text) ||
    (QUESTION_OPENING.test(text) && !/^\w+ not\b/.test(text)));
