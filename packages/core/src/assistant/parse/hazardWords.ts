/** What drivers call each hazard, and the words in which they describe a scene on the road. */
import type { HazardType } from '../../hazards';
import { keysOf } from '../../symbol';
import { anywhere, either, wordSet } from './utterance';

export const ROAD = either(`
  roads?|roadway|street|lanes?|highway|freeway|motorway|interstate|carriageway|expressway|bypass|
  shoulder|median|central reservation|ramp|exit|intersection|junction|roundabout|crossroads|bridge|
  overpass|underpass|flyover|tunnel|roadside|verge|lay ?by|curb|kerb|bend|curve|corner|pavement|
  tarmac|asphalt|ditch`);

const VEHICLE = either(
  'cars?|vehicles?|trucks?|lorry|lorries|vans?|bus|semi|suv|trailer|motor(?:cycle|bike)',
);
const POLICE = either(`
  police(?:m[ae]n|woman)?|cops?|coppers?|officers?|troopers?|sheriffs?|deputy|deputies|
  (?:highway|state) patrol|(?:patrol|squad|panda) cars?|cruisers?|law enforcement|smokey|po ?po|
  five o|5 0|fuzz|bobbies|old bill|rozzers|staties?|chp|speed ?traps?`);
const HIDING = either(`
  hid(?:den|ing)?|unmarked|un marked|under ?cover|plain ?clothes|concealed|sneaky|lurking|tucked|
  stealth|covert|disguised|lying in wait|out of sight|
  (?:behind|in) (?:the|a|an|that|those|some) (?:bush(?:es)?|trees?|billboard|sign|hedge|wall)`);
const OBJECT = either(`
  objects?|something|stuff|junk|trash|rubbish|garbage|trees?|branch(?:es)?|limb|logs?|rocks?|boulders?|
  gravel|mud|sand|glass|nails|metal|wood|lumber|planks?|pallets?|bricks?|ladder|mattress|couch|sofa|
  chair|furniture|box(?:es)?|bags?|bin|barrel|cones?|cart|trolley|t[iy]res?|wheel|bumper|cargo|load|
  oil|diesel|ice|water|cables?|wires?|animals?|deer|dogs?|cows?|cattle|sheep|horses?|moose|elk|goats?|
  livestock|pedestrians?|(?:person|someone|somebody|people) walking`);

/** Where several are named, as in "police at a crash", the first of these is the one to file. */
const HAZARD_NAMES: Record<HazardType, RegExp> = {
  crime_scene: anywhere(`
    (?:crime|murder|homicide) ?(?:scenes?|seen)|(?:police|crime|yellow) (?:tape|cordon|investigation)|
    (?:taped|cordoned|taping|cordoning|roped)(?: \\w+){0,2} off|crime|shooting|stabbing|robbery|forensics?`),
  crash: anywhere(`
    crash(?:es)?|accidents?|collisions?|wrecks?|pile ?ups?|fender bender|smash(?: up)?|prang|shunt|
    rt[ac]|roll ?over|rear end(?:ed|er)?|t boned|collided|jack ?knifed|overturned|hit and run|
    (?:${VEHICLE}|someones?|somebodys?) (?:\\w+ ){0,2}(?:crashed|wrecked|smashed|flipped|rolled over|spun out|hit (?:an?|the|each|another)|ran into|(?:gone|went|come|run|ran) off the road)`),
  mobile_camera: anywhere(`
    (?:speed(?:ing)?|mobile|traffic|safety|enforcement|radar) (?:cam(?:era)?s?|vans?)|cameras?|speedcam|
    photo (?:radar|enforcement)|mobile speed ?trap|gatso|(?<!${POLICE}\\b.*)(?:radar(?: trap| gun)?|speed (?:gun|check))`),
  hidden_police: anywhere(`
    ${HIDING} (?:\\w+ ){0,2}${POLICE}|${POLICE} (?:\\w+ ){0,5}${HIDING}|(?:unmarked|ghost) (?:cars?|vehicle|unit)`),
  police: anywhere(POLICE),
  pothole: anywhere(`
    (?:pot|chuck|pott|pod) ?(?:w?holes?|hold)|craters?|holes?(?= in (?:\\w+ ){0,4}${ROAD})`),
  road_hazard: anywhere(`
    hazard|(?<!the )hazards|hazzard|debris|obstructions?|obstacles?|road ?kill|road ?works?|construction|sink ?hole|
    (?:land|mud|rock) ?(?:slide|slip|fall)|flood(?:ing|ed)?|black ice|(?:icy|ice) patch|standing water|
    (?:icy|slippery|blocked) ${ROAD}|${ROAD} (?:is |are )?(?:\\w+ )?(?:icy|slippery|blocked|closed|closure|washed out|under ?water)|
    (?:oil|fuel|diesel) (?:spill|slick)|spill(?:age)?|break ?down|(?:traffic lights?|signals?) (?:is |are )?(?:out|down|broken)|
    (?:broken down|broke down|stalled|disabled|stranded|abandoned|stopped|burning) ${VEHICLE}|
    (?:${VEHICLE}|someones?|somebodys?) (?:is |has )?(?:broken down|broke down|stalled|stopped|stranded|(?:on )?fire)|
    (?:fallen|downed|dead|loose|stray|blown|shredded|shed(?: it is)?|spilled) (?:${OBJECT}|power lines?)|
    (?:trees?|branch|power lines?|wires?) (?:is |are |has )?(?:come )?(?:down|fallen|fell)|
    ${OBJECT}(?= (?:\\w+ ){0,3}(?:in|on|onto|into|across|over|blocking|crossing|covering) (?:\\w+ ){0,4}${ROAD})|
    (?<=^report (?:an? |some )?)(?!something|stuff)${OBJECT}`),
};

export interface Mention {
  type: HazardType;
  name: string;
  before: string;
  after: string;
}

export function findHazard(text: string): Mention | undefined {
  for (const type of keysOf(HAZARD_NAMES)) {
    const found = HAZARD_NAMES[type].exec(text);
    if (!found) continue;
    const before = text.slice(0, found.index).trim();
    return {
      type,
      name: found[0],
      before,
      after: text.slice(found.index + found[0].length).trim(),
    };
  }
  return undefined;
}

const SCENE_WORDS = wordSet(`
  a an the another some this that these those one two three four five several multiple multi couple few
  lot lots loads bunch of and with it they them he there their here is are has have been got i we us me
  just right left middle center centre fast slow inside outside inner outer near far hard other opposite
  both my our your hand side sides way direction directions ahead head up down on in at by to off over
  under onto into across along around round behind beside before after past next between front back out
  from coming oncoming northbound southbound eastbound westbound north south east west bound all again
  about like half quarter hundred mile miles meters metres yards feet everywhere nearby close too
  big huge massive giant enormous large small little deep nasty bad terrible awful horrible serious major
  minor dangerous really very pretty quite great bloody damn freaking fucking active fresh marked visible
  state local city county traffic mobile speed radar gun laser trap patrol unit presence activity
  checkpoint check stop tripod tape light lights sign surface scene site spot location position area block map
  bush bushes hedge billboard wall barrier guardrail rail pole grass hill top bottom edge marker
  portable temporary yellow blue black white silver red grey gray piece pieces bit bits chunk pile patch
  tread full old team place dropped rode streets
  parked sitting sat waiting standing stopped set setting lying laying blocking blocked covering crossing
  running checking clocking watching pulling pulled doing catching flashing patrolling directing involving
  happened spotted sighted someone somebody people drivers everyone others speeds alert warning looks`);

const SCENE_NOUN = new RegExp(`^${either(ROAD, VEHICLE, POLICE, OBJECT, String.raw`\d+`)}$`);

export const isSceneWord = (word: string): boolean =>
  SCENE_WORDS.has(word) || SCENE_NOUN.test(word) || findHazard(word) !== undefined;
