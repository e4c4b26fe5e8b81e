/** The exam's sections, topics and reasoning skills. */

export const SECTIONS = ['ChemPhys', 'CARS', 'BioBiochem', 'PsychSoc'] as const;
export type Section = (typeof SECTIONS)[number];

interface SectionFacts {
  name: string;
  /** Questions in the section on test day, and how many of them have no passage. */
  examQuestions: number;
  examDiscrete: number;
  /** Seconds per question at exam pace. */
  paceSeconds: number;
}

const SCIENCE = { examQuestions: 59, examDiscrete: 15, paceSeconds: 97 };

export const SECTION_FACTS: Record<Section, SectionFacts> = {
  ChemPhys: { name: 'Chem/Phys', ...SCIENCE },
  CARS: { name: 'CARS', examQuestions: 53, examDiscrete: 0, paceSeconds: 102 },
  BioBiochem: { name: 'Bio/Biochem', ...SCIENCE },
  PsychSoc: { name: 'Psych/Soc', ...SCIENCE },
};

/** A group of topics that the exam weights as one; `share` is its part of the section. */
export interface Concept {
  section: Section;
  share: number;
  topics: Record<string, string>;
}

export const CONCEPTS: readonly Concept[] = [
  {
    section: 'ChemPhys',
    share: 0.4,
    topics: {
      '4A': 'Motion, force & energy',
      '4B': 'Fluids & gases',
      '4C': 'Circuits & electrochemistry',
      '4D': 'Light & sound',
      '4E': 'Atoms & decay',
    },
  },
  {
    section: 'ChemPhys',
    share: 0.6,
    topics: {
      '5A': 'Acids, bases & solutions',
      '5B': 'Bonding & forces',
      '5C': 'Separations',
      '5D': 'Organic & biomolecules',
      '5E': 'Thermodynamics & kinetics',
    },
  },
  { section: 'CARS', share: 0.5, topics: { Humanities: 'Humanities' } },
  { section: 'CARS', share: 0.5, topics: { 'Social sciences': 'Social sciences' } },
  {
    section: 'BioBiochem',
    share: 0.55,
    topics: {
      '1A': 'Proteins & enzymes',
      '1B': 'DNA to protein',
      '1C': 'Genetics & evolution',
      '1D': 'Metabolism',
    },
  },
  {
    section: 'BioBiochem',
    share: 0.2,
    topics: {
      '2A': 'Cells & membranes',
      '2B': 'Bacteria & viruses',
      '2C': 'Cell cycle & development',
    },
  },
  {
    section: 'BioBiochem',
    share: 0.25,
    topics: { '3A': 'Nerves & hormones', '3B': 'Organ systems' },
  },
  {
    section: 'PsychSoc',
    share: 0.25,
    topics: {
      '6A': 'Sensation & perception',
      '6B': 'Cognition & memory',
      '6C': 'Emotion & stress',
    },
  },
  {
    section: 'PsychSoc',
    share: 0.35,
    topics: {
      '7A': 'Brain, personality & disorders',
      '7B': 'Groups & norms',
      '7C': 'Learning & attitude change',
    },
  },
  {
    section: 'PsychSoc',
    share: 0.2,
    topics: { '8A': 'Identity', '8B': 'Attribution & bias', '8C': 'Social interaction' },
  },
  { section: 'PsychSoc', share: 0.15, topics: { '9A': 'Social structure', '9B': 'Demographics' } },
  { section: 'PsychSoc', share: 0.05, topics: { '10A': 'Inequality' } },
];

export interface Topic {
  code: string;
  name: string;
  section: Section;
}

export const TOPICS: readonly Topic[] = CONCEPTS.flatMap(({ section, topics }) =>
  Object.entries(topics).map(([code, name]) => ({ code, name, section })),
);

export const TOPIC_BY_CODE: ReadonlyMap<string, Topic> = new Map(
  TOPICS.map((topic) => [topic.code, topic]),
);

export function topicName(code: string): string {
  return TOPIC_BY_CODE.get(code)?.name ?? code;
}

/** The sciences and CARS number their skills alike but mean different things, so each has a key. */
export const SKILL_KEYS = ['sci1', 'sci2', 'sci3', 'sci4', 'cars1', 'cars2', 'cars3'] as const;
export type SkillKey = (typeof SKILL_KEYS)[number];

export const SKILL_NAMES: Record<SkillKey, string> = {
  sci1: 'Scientific concepts',
  sci2: 'Reasoning and problem solving',
  sci3: 'Research design',
  sci4: 'Data and statistics',
  cars1: 'Comprehension',
  cars2: 'Reasoning within the text',
  cars3: 'Reasoning beyond the text',
};

export function skillKeyOf(question: { section: Section; reasoningSkill: number }): SkillKey {
  const first = question.section === 'CARS' ? 4 : 0;
  return SKILL_KEYS[first + question.reasoningSkill - 1] as SkillKey;
}

export const CHOICE_LETTERS = ['A', 'B', 'C', 'D'] as const;
