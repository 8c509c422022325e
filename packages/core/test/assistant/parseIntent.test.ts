import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HAZARD_KINDS, HAZARD_TYPES, parseIntent } from '../../src';

const split = (phrases) => phrases.trim().split(/\s*[|\n]\s*/);

/** The phrases that are not understood as `intent`, each with what it was taken for. */
const misread = (phrases, intent) =>
  split(phrases)
    .map((phrase) => [phrase, parseIntent(phrase)])
    .filter(([, found]) => Object.keys(intent).some((key) => found[key] !== intent[key]))
    .map(([phrase, found]) => `${phrase} → ${JSON.stringify(found)}`);

const filed = (phrases) => split(phrases).filter((phrase) => parseIntent(phrase).kind === 'report');

const REPORTS = {
  police: `Police | cops ahead | There's a cop on the right. | um report police please | state trooper in the median
    I just passed a police car | Can you report the police here? | cop with a radar gun | speed trap coming up
    let everyone know there's a cop at the exit | they're police up ahead | sheriff has someone pulled over
    I'd like to report a police officer by the gas station | heads up, highway patrol on the shoulder`,
  hidden_police: `hidden police | report an unmarked police car | there's a cop hiding behind the billboard
    undercover cop on the left | unmarked car on the hard shoulder | trooper tucked in behind the overpass
    sneaky cop in the bushes`,
  mobile_camera: `speed camera | report a mobile speed camera | camera van in the lay-by | mark a speed cam here
    there's photo radar on the bridge | radar ahead | police camera van parked on the left`,
  crash: `crash | Accident ahead. | there's been an accident | report a wreck on I-95 northbound | pile-up on the M4
    two cars just collided in front of me | oh no there's a bad crash | a truck has rolled over on the ramp
    fender bender in the left lane, traffic is not moving | their is a crash a head | crash up ahead, report it
    police at an accident on Elm Street | someone just crashed into the barrier | file an accident report`,
  pothole: `pothole | pot hole | report a pot whole | I just hit a massive pothole | watch out for the pothole
    big hole in the road | flag this pothole | whoa, nasty pothole in the right lane | reporting potholes`,
  crime_scene: `crime scene | report a crime seen | there's police tape across the street
    the police have taped off the road | active crime scene on the corner`,
  road_hazard: `road hazard | report a hazard | debris on the road | there's a mattress in the middle lane
    broken-down lorry on the hard shoulder | a tree has fallen across the road | the road is flooded
    black ice on the bridge | report a deer | something lying in the road | stalled car blocking the left lane`,
};

describe('reports', () => {
  test.each(HAZARD_TYPES)('a clear statement files %s', (hazardType) => {
    const byLabel = `report ${HAZARD_KINDS[hazardType].label}`;
    expect(misread(`${byLabel}|${REPORTS[hazardType]}`, { kind: 'report', hazardType })).toEqual(
      [],
    );
  });

  test.each(
    Object.entries({
      'a question': `is there a crash ahead | any cops around | police ahead? | was that a speed camera
        how do I report a pothole | should I report the crash | did you report the police | what's a crime scene
        there's a camera here, isn't there | can you see police ahead | I wonder if there's an accident
        crash ahead or what | so there's a cop ahead right | report a pothole? | are the cops here | got any potholes ahead`,
      'a denial': `no police here | there's no crash | don't report the pothole | that wasn't a cop
        I didn't see an accident | never report police | not a speed camera | the crash has been cleared
        the cops left | report a crash, no wait | this road is pothole free | I almost had an accident`,
      'a place': `navigate to the police station | take me to Crash Champions | Pothole State Park | police station
        directions to Hazard, Kentucky | find the camera shop | there's a police station on the left
        Crash Burger on the right | accident and emergency | the Crime Scene Museum | drive to Pothole
        Pothole Lane | nearest police | Camera Corner | Police Road`,
      'another time': `I saw a crash yesterday | there was a cop here earlier | there are usually police here
        I had an accident last year | there will be a camera ahead | if there's a crash report it`,
      'other business': `call the police | play The Police | the app crashed | my brother is a cop
        turn off police alerts | warn me about potholes | avoid the accident | open the camera | I hate potholes
        hazard lights | put the hazards on | I pressed it by accident | stock market crash | I need the police
        I'm going to crash at my friend's | there's a crash in the housing market | I got a new camera
        I'm a wreck | cancel the crash report | tell me about the accident ahead | crash course
        thank you, officer | oops, accident | hazards on | police near me | I doubt there's a cop ahead`,
      "the app's own voice": 'Police reported ahead | Crash reported. Say undo to take it back.',
    }),
  )('%s never files a report', (_, phrases) => {
    expect(filed(phrases)).toEqual([]);
  });

  test('no statement still files once it is asked, denied, supposed or made a destination', () => {
    const statements = Object.values(REPORTS)
      .flatMap(split)
      .filter((it) => !it.endsWith('?'));
    const frames =
      split(`is it true that # | do you know if # | #? | I don't think # | it's not true that #
      suppose # | navigate to # | she said # | # just kidding | why | what does # mean | find # | yesterday #`);
    const phrases = frames.flatMap((frame) => statements.map((it) => frame.replace('#', it)));
    expect(filed(phrases.join('|'))).toEqual([]);
  });

  test('a doubtful sighting is handed back to be asked about', () => {
    const phrases = "I think there's a crash ahead | maybe an accident | can I report a crash";
    expect(misread(phrases, { kind: 'unknown', perhaps: 'crash' })).toEqual([]);
  });
});

describe('requests', () => {
  test.each([
    [
      { kind: 'nearest', category: 'fuel', query: undefined },
      `nearest gas station | Where's the closest petrol station? | I need gas
      I'm running low on fuel | take me to a gas station | where can I fill up | nearest guess station | gas
      uh could you find me a filling station please | is there a gas station on the way | nearest patrol station`,
    ],
    [
      { kind: 'nearest', category: 'fuel', query: 'Shell gas station' },
      'nearest Shell gas station',
    ],
    [
      { kind: 'nearest', category: 'food', query: undefined },
      "I'm hungry | find somewhere to eat | any restaurants nearby | let's grab some lunch",
    ],
    [
      { kind: 'nearest', category: 'food', query: 'pizza' },
      'I want pizza | where can I get a pizza',
    ],
    [{ kind: 'nearest', category: 'food_truck' }, 'food trucks near me | find a burger van'],
    [
      { kind: 'nearest', category: 'parking' },
      'where can I park | nearest car park | find parking',
    ],
    [
      { kind: 'nearest', category: 'charger' },
      'closest EV charger | I need to charge my car | my battery is low',
    ],
    [
      { kind: 'nearest', category: 'pharmacy' },
      "find a chemist's | is there a drug store around here",
    ],
    [
      { kind: 'weather', at: 'here' },
      `weather | What's the weather like? | how's the whether | is it going to rain
      do I need an umbrella | how cold is it outside | what's the temperature | will there be snow today`,
    ],
    [
      { kind: 'weather', at: 'destination' },
      `weather at the destination | is it raining where we're going
      what will the weather be when I arrive | what's the weather like there | how warm will it be when we get there`,
    ],
    [
      { kind: 'navigate', query: "Saint John's Road" },
      `navigate to Saint John's Road | take me too Saint John's Road please
      OK, how do I get to Saint John's Road? | I'd like to go to Saint John's Road, thanks | root to Saint John's Road
      can you give me directions to Saint John's Road | where is Saint John's Road | let's head over to Saint John's Road`,
    ],
    [
      { kind: 'navigate', query: 'Café Brasilero' },
      'find the nearest Café Brasilero | Café Brasilero near me',
    ],
    [
      { kind: 'navigate' },
      `take me to Gas Works Park | go to Home Depot | navigate to First Avenue | drive to the Weather Museum
      directions to number 10 Downing Street | take me to Food Lion | navigate to Gone Fishing | go to Repeat Records`,
    ],
    [
      { kind: 'saved', place: 'home' },
      "go home | take me home | home | let's head back home | navigate to my house | I wanna go home",
    ],
    [{ kind: 'saved', place: 'work' }, 'go to work | drive me to the office | directions to work'],
    [
      { kind: 'ahead' },
      "what's ahead | anything coming up | any police ahead | are there hazards on my route | is the road clear",
    ],
    [
      { kind: 'eta' },
      "when do we arrive | what's my ETA | how much longer | are we there yet | what time will I get there",
    ],
    [{ kind: 'limit' }, "what's the limit | speed limit | how fast can I go here | am I speeding"],
    [
      { kind: 'repeat' },
      "repeat | say that again | sorry, what was that? | I didn't catch that | pardon",
    ],
    [{ kind: 'mute' }, 'mute | be quiet | stop talking | turn the voice off | mute the alerts'],
    [{ kind: 'unmute' }, 'unmute | turn the sound back on | voice on'],
    [
      { kind: 'undo' },
      'undo | oops, undo that | take that back | cancel my last report | delete the pothole report',
    ],
    [{ kind: 'cancel' }, 'cancel | never mind | forget it | stop | none of those'],
    [
      { kind: 'endNavigation' },
      'end navigation | stop navigating | cancel the route | turn off the sat nav',
    ],
    [
      { kind: 'vote', vote: 'still_there' },
      "still there | yep it's still their | the cop is still there | it's not gone",
    ],
    [
      { kind: 'vote', vote: 'gone' },
      "gone | it's not there anymore | all clear | no longer there | the police have left",
    ],
    [
      { kind: 'choose', number: 1 },
      'number one | Number 1. | won | the first one | 1st | #1 | the closest one | take me to number one',
    ],
    [
      { kind: 'choose', number: 2 },
      "number two | number to | too | 2 | let's go with the second | option 2 please | No. 2",
    ],
    [{ kind: 'choose', number: 3 }, "three | number tree | I'll take the third one | the last one"],
    [{ kind: 'yes' }, "yes | yeah, go ahead | OK | let's go | yes please"],
    [{ kind: 'no' }, 'no | no thanks | nope'],
    [
      { kind: 'question' },
      `who wrote Don Quixote | why is the sky blue | tell me a joke | what's the weather in Paris
      why is gas so expensive | how far away is the moon | what is the closest planet to the sun | what is diesel
      at what temperature does water boil | what causes potholes | how do speed cameras work`,
    ],
    [
      { kind: 'unknown', perhaps: undefined },
      "um | banana | navigate to | blue seven running | I don't need gas | don't end navigation | …",
    ],
  ])('%j', (intent, phrases) => {
    expect(misread(phrases, intent)).toEqual([]);
  });
});

describe('whatever is heard', () => {
  test('capitals, spacing, fillers and manners change nothing', () => {
    const phrase = fc.constantFrom(
      'report a pothole',
      'nearest gas station',
      'number two',
      'go home',
      'still there',
    );
    const before = fc.constantFrom('', 'um, ', 'OK so ', 'hey, uh, please ', '  ');
    const after = fc.constantFrom('', ' please', ', thanks.', '!', ' \n');
    fc.assert(
      fc.property(phrase, before, after, fc.boolean(), (text, lead, tail, shouts) => {
        const said = lead + text + tail;
        expect(parseIntent(shouts ? said.toUpperCase() : said)).toEqual(parseIntent(text));
      }),
    );
  });

  test('any text gets an intent, and a destination is always a part of what was said', () => {
    const word = fc.constantFrom(
      ...split("navigate|to|the|nearest|a|near me|gas|um|it's|find|ß|½|'|é|go|where's|constructor"),
    );
    const sentence = fc.array(word, { maxLength: 7 }).map((words) => words.join(' '));
    fc.assert(
      fc.property(fc.oneof(sentence, fc.string({ unit: 'binary' })), (text) => {
        expect(text).toContain(parseIntent(text).query ?? '');
      }),
      { numRuns: 3000 },
    );
  });
});

test.each(['just a camera', 'oh, only a cop', "there's something on the road sign"])(
  '"%s" is a remark, and files nothing',
  (text) => {
    expect(parseIntent(text).kind).not.toBe('report');
  },
);
