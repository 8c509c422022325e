/** Speech made plain for the patterns: no capitals, punctuation, contractions, fillers or manners. */
import { wordsOf } from '../../text';

export interface Utterance {
  /** The words that carry the meaning, with one space between each. */
  text: string;
  /** The greetings and manners that came before them. */
  leadIn: string;
  hasQuestionMark: boolean;
  /** It opened with "can you" or the like, which makes a question mark mere politeness. */
  isRequest: boolean;
  /** Part of `text` as it was said, with its capitals and accents. */
  quote: (part: string) => string;
}

/** A group of alternatives. A list may run over several lines, each ending in `|`. */
export const either = (...lists: string[]): string =>
  `(?:${lists
    .join('|')
    .trim()
    .replace(/\|\n\s*/g, '|')})`;

export const whole = (...lists: string[]): RegExp => new RegExp(`^${either(...lists)}$`);
export const opening = (...lists: string[]): RegExp => new RegExp(`^${either(...lists)}\\b`);
export const anywhere = (...lists: string[]): RegExp => new RegExp(`\\b${either(...lists)}\\b`);

export const wordSet = (list: string): Set<string> => new Set(list.trim().split(/\s+/));

const LONG_FORMS = new Map(
  `whats:what is,wheres:where is,hows:how is,whens:when is,whos:who is,theres:there is,
  theirs:there is,heres:here is,thats:that is,its:it is,hes:he is,shes:she is,theyre:they are,
  theyve:they have,im:i am,ive:i have,weve:we have,id:i would,ill:i will,lets:let us,youre:you are,
  isnt:is not,arent:are not,wasnt:was not,werent:were not,aint:is not,dont:do not,doesnt:does not,
  didnt:did not,cant:can not,cannot:can not,couldnt:could not,wont:will not,wouldnt:would not,
  shouldnt:should not,havent:have not,hasnt:has not,wanna:want to,gonna:going to,gotta:got to,
  gimme:give me,lemme:let me,u:you,ya:you,nevermind:never mind,nav:navigation`
    .split(/,\s*/)
    .map((pair) => pair.split(':') as [string, string]),
);

const FILLER = whole('u+[hm]+|e+r+m*|a+h+|h?m{2,}|hm|eh|please|pls|plz|kindly');

const MISHEARD_POLICE = /^(?:hidden|unmarked|undercover) please | please (?:cars?|officers?)$/;

const REQUEST = either(`
  (?:can|could|would|will) you(?: mind| be able to| possibly| maybe)?|do you mind|
  (?:i was wondering if|do you think) you (?:can|could)|i (?:would like|want|need) you to`);

const HAS_REQUEST = anywhere(REQUEST);

const LEAD_IN = opening(
  REQUEST,
  `(?:oh|wait|actually) no(?= there| an? |$)|no wait|oh my(?: god| gosh)?|oh (?:man|boy|dear|great)|holy \\w+|blimey|
  (?:hey|hi|hello)(?: there(?! is| are))?(?: car| app| google| siri| waze| driver alert)?|yo|oi|
  ok|okay|o k|alright|all right|right(?: then)?(?! lane| here| now| there| side| ahead| shoulder| hand)|
  so|well|oh|ooh|whoa|woah|wow|ugh|ouch|oof|oops|whoops|yikes|jeez|geez|damn|dang|crap|man|dude|
  and|also|then|now|actually|basically|anyway|like|listen|(?:i am )?sorry|excuse me|assistant|computer|
  good (?:morning|afternoon|evening)|quick question|quick(?:ly)?(?! bite)|real quick|you know|i mean|
  by the way|fyi|wait|hang on|hold on|yes|yeah|yep|yup|sure|great|thanks|thank you|
  just(?: so you know| to let you know)?|go ahead and|do me a favou?r(?: and)?|help me`,
);

const SIGN_OFF = new RegExp(
  ` ${either(`
    thanks(?: a lot| so much)?|thank you(?: very much| so much)?|cheers|ta|mate|buddy|dude|bro|
    for (?:me|us)|(?:right |for )?now|right away|asap|real quick|quickly|okay|ok|then|though|
    actually|you know|(?:will|would|can|could) you|if you (?:can|could|would|do not mind)|
    if possible|when you (?:can|get a chance)|instead`)}$`,
);

export function utteranceOf(said: string): Utterance {
  let words = [...said.matchAll(/[\p{L}\p{M}\p{N}'’]+/gu)]
    .flatMap(({ 0: written, index: start }) =>
      wordsOf(written)
        .flatMap((word) => (LONG_FORMS.get(word) ?? word).split(' '))
        .map((word) => ({ word, start, end: start + written.length })),
    )
    .map((token, at, all) => {
      const around = `${all[at - 1]?.word ?? ''} ${token.word} ${all[at + 1]?.word ?? ''}`;
      return MISHEARD_POLICE.test(around) ? { ...token, word: 'police' } : token;
    })
    // "The ER" is a hospital's.
    .filter(({ word, start, end }) => !FILLER.test(word) || said.slice(start, end) === 'ER');

  const joined = () => words.map(({ word }) => word).join(' ');
  const countIn = (text = '') => wordsOf(text).length;
  const fullText = joined();
  for (;;) {
    const leading = countIn(LEAD_IN.exec(joined())?.[0]);
    const trailing = countIn(SIGN_OFF.exec(joined())?.[0]);
    if (trailing > 0) words = words.slice(0, -trailing);
    else if (leading > 0 && leading < words.length) words = words.slice(leading);
    else break;
  }

  const text = joined();
  return {
    text,
    hasQuestionMark: /[?？¿]/.test(said),
    leadIn: fullText.slice(0, fullText.lastIndexOf(text)),
    isRequest: HAS_REQUEST.test(fullText),
    quote(part) {
      const first = countIn(text.slice(0, text.lastIndexOf(part)));
      return said.slice(words[first]!.start, words[first + countIn(part) - 1]!.end);
    },
  };
}

export const QUESTION_OPENING = opening(`
  (?:in |at |on |for |to |from |about )?(?:what|which|who|whom|whose|when|where|why|how)|
  is|are|am|was|were(?! \\w+ing)|do|does|did|has|have|had|can|could|will|would|shall|should|may|must|
  any(?:thing|one|body)?|(?:got|seen?|know(?: of)?) any|know (?:if|what|how|where|who)|
  i (?:wonder|(?:am|was) (?:wondering|curious))|(?:i )?(?:want|would like|need) to know`);
