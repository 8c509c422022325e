/** Short orders and answers. Each has to be all that was said, so none is heard inside a name. */
import type { Intent } from '../intent';
import { MAX_SPOKEN_PLACES } from '../nearby';
import { findHazard } from './hazardWords';
import { anywhere, either, QUESTION_OPENING, whole, type Utterance } from './utterance';

const THE = '(?:(?:the|this|that|my|our|your|all|all the) )?';
const TRIP = `${THE}(?:current )?${either('navigation|navigating|route|root|routing|trip|journey|drive|directions|guidance|gps|sat ?nav(?:igation)?|destination')}(?: guidance)?`;
const VOICE = `${THE}(?:voice |spoken )?${either('voice|sounds?|audio|volume|prompts|speech|alerts|announcements|instructions|(?<=voice |spoken )(?:guidance|directions|navigation)')}`;
const REPORT = `${THE}(?:last |previous |latest )?(?:\\w+ ){0,2}report(?: i (?:just )?(?:made|sent|filed))?`;
const STOP = either(
  'end|stop|cancel|exit|quit|finish|close|clear|abort|terminate|kill|forget|(?:turn|switch|shut) off',
);

const CONTROLS = [
  [
    'endNavigation',
    whole(`
      (?:.* )?(?<!not |i |to )${STOP} ${TRIP}(?: (?:i|we|were) .*)?|(?:turn|switch|shut) ${TRIP} off|${TRIP} (?:off|stop)|
      (?:i|we) (?:want|would like|need) to ${STOP} ${TRIP}|stop (?:guiding|directing|navigating|routing|giving)(?: me| us)?(?: directions)?|
      (?:i am|we are|were) (?:done|finished) (?:with )?${TRIP}|(?:no more|(?:i|we) do not need) ${TRIP}(?: any ?more)?|
      i know (?:the|my) way(?: from here)?|(?:in )?navigation`),
  ],
  [
    'undo',
    whole(`
      (?:no )?(?:undo|un do|undue)(?: .*)?|(?:.* )(?<!not |i |to )undo(?: it| that)?|(?:scratch|strike|scrap|retract|delete|remove|revert) (?:that|it)(?: last one)?|
      take (?:that|it|${REPORT}) back|i take (?:that|it) back|(?:no )?(?:cancel|delete|remove|retract|withdraw|scrap|scratch|erase|take back|get rid of|never mind|forget|ignore) ${REPORT}|
      (?:i )?did not mean (?:that|it|to(?: (?:report|send|do|file).*)?)|(?:that|it|${REPORT}) was (?:a mistake|wrong)|
      i made a mistake|my (?:mistake|bad)|wrong report|false alarm|(?:i )?reported (?:that|it) by (?:mistake|accident)`),
  ],
  [
    'alertsOnly',
    whole(`
      (?:alerts|warnings) only|only ${THE}(?:alerts|warnings)|
      (?:mute|silence) ${THE}(?:directions|turns)`),
  ],
  [
    'unmute',
    whole(`
      un ?mute(?: .*)?|(?:turn|switch|put) (?:(?:back )?on ${VOICE}|${VOICE} (?:back )?on)(?: again)?|${VOICE} (?:back )?on|
      (?:you can )?(?:start (?:talking|speaking)(?: again)?|(?:talk|speak)(?: to me)? again)|enable ${VOICE}`),
  ],
  [
    'mute',
    whole(`
      (?:mute|moot|silence)(?: .*)?|(?:be |keep |stay |go )?(?:quiet|silent)(?: mode| down| for a \\w+)?|shut (?:up|it)|hush|shush|sh+|
      pipe down|zip it|(?:stop|quit|no more|enough) (?:talking|speaking|${VOICE})(?: to me| for a \\w+)?|do not (?:talk|speak)(?: to me| any ?more)?|
      (?:(?:turn|switch|shut) off|kill|cut|disable|no) ${VOICE}|(?:(?:turn|switch|shut) )?${VOICE} off`),
  ],
  [
    'repeat',
    whole(`
      (?:.* )?(?<!not |to )(?:repeat(?:ing|ed)?|restate)(?: .*)?|(?:.* )?(?:say|read|tell me|play|ask|hear|run|list) (?:\\w+ ){0,4}(?:again|one more time|once more)|(?:come )?again|
      one more time|once more|(?:i beg your )?pardon(?: me)?|sorry|huh|(?:say )?what|what (?:was that|did you(?: just)? say)(?: again| last \\w+| you (?:just )?said)?|
      what (?:was|were) (?:the|those) (?:last \\w+|options|choices)(?: again| you said)?|(?:i )?(?:(?:did|could|can) not (?:quite )?(?:hear|catch|get|understand)|missed)(?: that| you| it| what you said)?`),
  ],
  [
    'cancel',
    whole(`
      (?:no |nah )?(?:cancel|never mind|forget(?: about)?|stop|close|dismiss|exit|quit|abort|leave|skip|ignore|disregard)(?: (?:it|that|this|listening|doing that|what (?:i said|you (?:are|were) doing)|(?:that|the|my) (?:request|command)|(?:the )?(?:assistant|search)|i (?:asked|said anything)|cancel(?: that)?|forget it|never mind))?|
      (?:no )?nothing(?: else| never mind)?|go (?:away|back)|(?:none|neither)(?: of (?:them|those|these))?|
      (?:it )?does not matter|do not (?:worry|bother)(?: about it)?|i (?:have )?changed my mind`),
  ],
  [
    'done',
    whole(
      'that (?:is|will be) (?:all|it)|(?:no )?i am (?:good|fine|done)|(?:good ?)?bye|thanks|thank you',
    ),
  ],
  [
    'yes',
    whole(`
      yes|yeah|yea|yep|yup|aye|sure|ok|okay|alright|correct|absolutely|of course|affirmative|that is (?:right|correct|true|fine)|sounds good|
      do(?: it)?|(?:let us )?go(?: ahead| on| there| for it)?|start(?: ${TRIP})?|(?:take (?:me|us)|navigate) there|that one|report it|
      take (?:it|the faster (?:route|root|way|one))`),
  ],
  [
    'no',
    whole(
      '(?:no|nope|nah|negative)(?: no| do not)?|(?:absolutely )?not(?: really| that one)?|(?:no )?do not(?: (?:do|report) (?:it|that))?',
    ),
  ],
] as const;

export function readControl({ text }: Utterance): Intent | undefined {
  const kind = CONTROLS.find(([, pattern]) => pattern.test(text))?.[0];
  return kind && { kind };
}

/** Each number with its ordinal, and the words that a recogniser takes it for. */
const NUMBERS = [
  'one|1|first|1st|won|juan|top',
  'two|2|second|2nd|to|too|middle',
  'three|3|third|3rd|tree|free',
  'four|4|fourth|4th|for|fore',
  'five|5|fifth|5th',
];
const PICK = either(`
  (?:let us |i will |we will |(?:i|we) (?:would like|want) to )?(?:go (?:with|for|to)|take (?:me|us) to|(?:navigate|drive|head) to|take|pick|choose|select|do|try|use|have)|
  i (?:want|would like|choose|pick|like|prefer|said)|give me|make it|how about|it is`);
const CHOICE = whole(
  `(?:${PICK} )?(?:the |that )?(?:(?:number|numero|no|option|choice|result|station) ){0,2}(${NUMBERS.join('|')}|last|final|bottom)` +
    '(?: (?:one|1|won|option|choice|result|place|(?:gas |petrol )?station))?(?: on the list| sounds good| is (?:fine|good)| works| will do| it is)?',
);

const NEAREST_ONE = whole(`(?:${PICK} )?(?:the )?(?:nearest|closest)(?: one)?`);

export function readChoice({ text }: Utterance): Intent | undefined {
  if (NEAREST_ONE.test(text)) return { kind: 'choose', number: 1 };
  const word = CHOICE.exec(text)?.[1];
  // "Go to" and "I want to" were cut short.
  if (!word || /(?<!^|number |option |choice )\b(?:to|for)$/.test(text)) return undefined;
  const number = NUMBERS.findIndex((words) => words.split('|').includes(word)) + 1;
  return number > 0
    ? { kind: 'choose', number }
    : { kind: 'choose', number: MAX_SPOKEN_PLACES, isLast: true };
}

const GONE = anywhere(`
  (?<!not |i have |we have )gone(?: already| away)?$|(?:not|no longer|nothing|nobody|no one)(?: is)?(?: still)? (?:there|their|here)(?: any ?more)?$|
  (?:^|all |is |are |has |have |been |looks |roads )clear(?:ed)?(?: up| away)?$|(?:been|is|was|got) (?:removed|fixed|filled|towed|cleaned up)$|
  (?:they|he|police|cops?) (?:have |has |already )?(?:left|moved on)$|(?:do|can|did) not see (?:it|them|anything)(?: there| here| any ?more)?$|
  ^not any ?more$|no (?:\\w+ ){1,3}any ?more$|no sign of (?:it|them)`);
const STILL_THERE = anywhere(`
  (?:still|steel) (?:\\w+ing |parked |right |up |out )?(?:there|their|they are|here|present|active|blocking|blocked)|
  (?:still see|can see) (?:it|them|him)$|not gone|^(?:i )?(?:can )?confirm(?:ed)?(?: it| that| the \\w+)?$|^(?:it is|they are) there(?: still)?$`);

export function readVote({ text, hasQuestionMark }: Utterance): Intent | undefined {
  if (hasQuestionMark || /\b(?:if|whether|(?:i am|we are) (?:still|not))\b/.test(text))
    return undefined;
  if (QUESTION_OPENING.test(text) && !/^\w+ not see/.test(text)) return undefined;
  const vote = GONE.test(text) ? 'gone' : STILL_THERE.test(text) ? 'still_there' : undefined;
  const about = findHazard(text)?.type;
  return vote && { kind: 'vote', vote, ...(about && { about }) };
}
