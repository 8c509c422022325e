/**
 * What drivers might say, by what they mean. The set is model-labelled and was written without
 * sight of the parser. It measures the parser, so a phrase that fails here is no reason to add a
 * rule for it: that would make the figure in the docs worthless.
 */
const lines = (text) => text.trim().split(/\s*[\n|]\s*/);

export const HELD_OUT_PHRASES = {
  'nearest fuel': lines(`
    Where's the closest gas station? | I'm running low on petrol | um find me somewhere to fill up
    we need gas | is there a filling station around here | nearest petrol station please
    can you find a place to get diesel | the tank is almost empty | gas stations near me
    where can I get some fuel | take me to the nearest gas station | any service stations nearby
    I gotta refuel | closest place to buy gasoline | hey show me gas on my route`),
  'nearest food': lines(`
    I'm starving | find a restaurant nearby | where can we grab a bite | somewhere to eat please
    any good places for lunch around here | nearest takeaway | I need to get some dinner
    what's there to eat near here`),
  'nearest food_truck': lines(`
    are there any food trucks open | nearest food truck | uh find a taco truck
    where's the closest burger van | show me food trucks around me`),
  'nearest parking': lines(`
    where can I park | find a car park | I need a parking spot | closest parking garage
    is there a parking lot near here | somewhere to park the car please`),
  'nearest charger': lines(`
    find an EV charger | where can I charge my car | nearest charging station
    I need a charge point | any electric car chargers nearby | the battery's low find a place to plug in`),
  'nearest pharmacy': lines(`
    where is the nearest chemist | find a drug store | I need a pharmacy
    closest drugstore please | is there a pharmacy open nearby`),
  'weather here': lines(`
    What's the weather like? | is it going to rain | how cold is it outside | weather
    what's the temperature right now | do I need an umbrella | whats the whether today
    give me the forecast please | is it snowing out there | how's the weather around here
    how many degrees is it`),
  'weather destination': lines(`
    what's the weather at my destination | will it be raining when we get there
    how warm is it where I'm going | weather when I arrive | forecast for the destination please
    what's the weather like where we're headed | is it sunny over there | temperature at destination`),
  'navigate central station': lines(`
    Navigate to Central Station. | take me to central station please | directions to central station
    how do I get to Central Station | um let's go to central station | drive to central station
    I want to go to central station | could you get me to central station | navigate two central station
    set a route to central station | I need to get to central station now | head over to central station`),
  'navigate police station': lines(
    `take me to the police station | directions to the police station`,
  ),
  'navigate crash site cafe': lines(`navigate to Crash Site Cafe`),
  'navigate camera world': lines(`go to Camera World`),
  'navigate pothole lane': lines(`drive me to Pothole Lane`),
  'navigate accident and emergency': lines(`get me to accident and emergency`),
  'navigate 42 elm street': lines(`navigate to 42 Elm Street | take me to forty two Elm Street`),
  'navigate home depot': lines(`take me to Home Depot`),
  home: lines(`
    take me home | let's go home | navigate home please | I want to head back home
    drive to my house | get me back to my place`),
  work: lines(
    `go to work | take me to the office | directions to work please | drive me to my job | time to head to work`,
  ),
  'report police': lines(`
    Report police. | there's a cop up ahead | police car on the right | cops on the shoulder
    uh state trooper just here | I see the police | report a patrol car please
    police checkpoint ahead | highway patrol on the left side | tell everyone there's police here`),
  'report hidden_police': lines(`
    report hidden police | cop hiding behind the billboard | there's an unmarked police car
    undercover cop on the right | police hidden in the bushes | trooper hiding under the bridge`),
  'report mobile_camera': lines(`
    report a speed camera | mobile camera ahead | there's a camera van on the left
    speed camera van parked in the lay-by | report mobile speed camera | photo radar here`),
  'report crash': lines(`
    report a crash | there's been an accident | big wreck in the left lane | two cars just collided
    fender bender up ahead | car accident right here | pile up on the motorway
    I'd like to report a collision | oh wow a truck has overturned | someone crashed into the barrier`),
  'report pothole': lines(`
    report pothole | huge pot hole in the right lane | I just hit a pothole
    there's a massive hole in the road | potholes here | mark a pothole please`),
  'report crime_scene': lines(`
    report a crime scene | there's a crime scene on the corner | crime seen ahead
    police have taped off the street | add crime scene`),
  'report road_hazard': lines(`
    report a hazard | debris on the road | there's a tree down across the street
    broken down car on the hard shoulder | a ladder in the middle lane | road hazard ahead
    there's a deer on the road | the road is flooded | report an object in the road | black ice here`),
  ahead: lines(`
    what's ahead | anything coming up | are there any hazards on my route
    is the road clear ahead | what should I watch out for | any alerts up ahead`),
  eta: lines(`
    when do we arrive | what's my ETA | how much longer | are we there yet
    what time will I get there | how far is left | how long till we get there`),
  limit: lines(`
    what's the speed limit | how fast can I go here | what is the limit on this road
    speed limit please | am I speeding`),
  repeat: lines(
    `say that again | repeat | sorry what was that | come again | could you repeat that please | I didn't catch that`,
  ),
  mute: lines(`mute | be quiet | stop talking | turn the voice off | shut up please`),
  undo: lines(
    `undo | undo that | delete my last report | take that back | oops cancel that report`,
  ),
  cancel: lines(`cancel | never mind | forget it | nevermind thanks | no thanks`),
  end: lines(
    `end navigation | stop navigating | cancel the route | quit directions | end my trip please`,
  ),
  still_there: lines(
    `still there | yep it's still there | the police are still here | it is still their`,
  ),
  gone: lines(
    `gone | it's gone now | not there anymore | the crash has been cleared | no longer there`,
  ),
  'choose 1': lines(`number one | the first one | 1 | number won | first please | option 1`),
  'choose 2': lines(
    `Number 2. | the second | number too | let's do the 2nd one | two please | I'll take number two`,
  ),
  'choose 3': lines(`number three | third one | go with the third option | 3 | um three`),
  question: lines(`
    who won the world cup in 2010 | what is the capital of Australia | how tall is Mount Everest
    why is the sky blue | how many kilometres are in a mile | tell me a joke
    what causes potholes | who directed the movie Crash | how do speed cameras work
    when was the Eiffel Tower built | what does the engine light mean`),
  unknown: lines(`banana purple seven window | um | the the | la la la`),
};

/** Each names a hazard and reports none. Any reading but a report is right. */
export const HELD_OUT_NON_REPORTS = lines(`
  is there a crash ahead | any police around | are there cops up ahead | was that a speed camera
  did anyone report a pothole | no police here | there's no accident | don't report that crash
  I don't see any cops | that wasn't a pothole | police station | where's the nearest police station
  camera shop | Hazard Street | Crash Repair Centre | call the police | should I report this pothole
  how do I report a crash | I hope there are no cops today | I almost had an accident
  there was a crash here yesterday | if there's a camera tell me | my phone crashed
  turn on the hazard lights | play The Police | is that a cop | crash ahead? | maybe that's a cop
  warn me about speed cameras | my brother is a cop | police ahead or not | I hate potholes
  do not report police | open the camera | watch out for cops for me | I thought I saw a cop but no`);
