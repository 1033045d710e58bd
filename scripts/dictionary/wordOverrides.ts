import { splitWordList } from '../../src/domain/text/splitWordList';

/** Any known word accepts `'s`. These forms are listed so that they can also be suggested. */
export const ADDED_COMMON_WORDS = splitWordList(`
  he's here's how's it's let's she's that's there's what's where's who's
  another's anybody's anyone's everybody's everyone's nobody's somebody's someone's
  children's men's people's today's women's I etc
`);

/** Abbreviations, parts of borrowed phrases, and words that SCOWL lacks at size 60. */
export const ADDED_WORDS = splitWordList(`
  al approx cf cm dept ft ibid kg km kph lb lbs mg ml mm mph oz pm pp vol vs ii iii iv vi vii viii ix
  de facto hoc bona fide situ vitro capita priori posteriori et laissez faire sci fi wi
  admin app bio bot intro maths max meta min ok tech apps bots
  businesspeople chatbot chatbots cityscape covid cyber cyberattack cyberattacks cyberbullying
  cybercrime cybersecurity decarbonisation decarbonise decarbonization decarbonize digitalisation
  digitalization ebook ebooks ecommerce employability extracurriculars fintech gameplay
  generalisability generalizability impactful incentivise incentivised incentivises incentivising
  incentivize incentivized incentivizes incentivizing inclusivity influencer influencers
  interconnectedness jobseeker jobseekers livestream lockdown lockdowns megacities megacity
  microbiome neoliberal neoliberalism neurodiversity overconsumption overfishing overreliance
  overtourism policymaking relatable renewables reskill reskilling skillset telemedicine telework
  teleworking timeframe tradeoff tradeoffs underserved unsustainably upskill upskilling videogame
  videogames vlog vlogger vloggers vlogs walkable wearables webpage webpages wellbeing wifi
  afterschool driverless olds sunburnt
`);

/** In an essay these are nearly always typos. Without `i`, the pronoun needs its capital. */
export const REMOVED_WORDS = splitWordList(`cant wont i cs es gs ks ls mi rs ti ts`);

/** Matches derived forms that `cuss` does not list. */
export const OFFENSIVE_ROOT_PATTERN =
  /fuck|shit|nigg|negress|bitch|whor[ei]|slut|bollock|^arsed|^gyp(p|st)/;

/** `cuss` lists these, but essays use them in their ordinary sense. */
export const INOFFENSIVE_WORDS = splitWordList(`
  abortion abuse addict addicts assess balls banging chunky cocaine crack cracker demon devil drug drunk
  drunken god gross heroin hiv homicide homosexual interracial jesus liquor mafia marijuana murder
  murderer narcotic nigerian nigerians oral pistol protestant racist radical radicals sex sexual
  sexually slaughter slave snatch spit suicide swallow terrorist torture trap vomit welfare
`);
