import { COMMON_DESCRIPTORS, type Rubric } from './rubric';

export const GENERAL_RUBRIC: Rubric = {
  task: 'Any piece of writing, such as an essay, story, review, letter or description.',
  rules: [
    'Work out the genre and the reader from the text, and judge it by that purpose.',
    'Informal language is correct in an informal genre.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'The main point can be understood, but ideas are listed or repeated with little detail.',
      B2: 'The purpose is clear and most ideas have a reason or an example, though some stay general.',
      C1: 'Well-chosen ideas are developed with specific detail, and everything serves the purpose.',
      C2: 'Thoughtful, fully developed ideas leave the reader with something new.',
    },
  },
};

export const ACADEMIC_RUBRIC: Rubric = {
  task: 'A school or university essay that argues a thesis from evidence.',
  rules: [
    'Citations, reference lists, technical terms and quoted passages are not errors. Never correct them.',
    'Point out claims that need a source. Never invent a source.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'Describes the topic or gives personal opinion, with no arguable thesis and little evidence.',
      B2: 'States a thesis and offers relevant evidence, but summarises it more than it analyses it.',
      C1: 'A precise thesis is supported by analysed evidence, and a counter-argument is answered.',
      C2: 'Evaluates and combines evidence into an independent argument that knows its limits.',
    },
    style: {
      B1: 'Conversational, with contractions, sweeping claims and emotional language.',
      B2: 'Mostly formal, but claims are overstated or the phrasing is wordy.',
      C1: 'Formal, objective and concise, with claims hedged to fit the evidence.',
      C2: 'The clear, exact prose of good published scholarship.',
    },
  },
};

export const COLLEGE_RUBRIC: Rubric = {
  task: 'A personal statement that shows an admissions reader who the applicant is.',
  rules: [
    'Reward specific, honest detail and reflection, not impressive achievements or hardship.',
    'The first person, contractions, dialogue and deliberate fragments are not errors.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'Lists activities or qualities. The reader learns little about how the writer thinks.',
      B2: 'Tells a real experience, but the lesson is predictable or added at the end.',
      C1: 'A specific story shows what the writer values and how they changed.',
      C2: 'Story and insight are inseparable, and nobody else could have written it.',
    },
    structure: {
      B1: 'Events are reported in time order with no focus.',
      B2: 'There is one focus, but the opening is slow or the ending repeats it.',
      C1: 'The opening draws the reader in, and scene and reflection are balanced.',
      C2: 'Every detail pays off, and the ending changes how the opening reads.',
    },
    style: {
      B1: 'Clichés and borrowed phrases hide the writer.',
      B2: 'A personal voice appears in places, between stiff or generic passages.',
      C1: 'A natural, consistent voice that shows more than it tells.',
      C2: 'A distinctive voice that the reader would recognise again.',
    },
  },
};
