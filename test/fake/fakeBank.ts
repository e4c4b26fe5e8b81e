import { figureUrl, type Passage, type Question } from '@stemlark/domain/content';

export interface FakeBank {
  questions: Question[];
  passages: Passage[];
  files: Map<string, Uint8Array>;
}

/** Bio/Biochem questions q1, q2, … with keys A, B, C, D, A, …; the first four share a passage. */
export function fakeBank(size = 12): FakeBank {
  const files = new Map<string, Uint8Array>();
  const questions = Array.from({ length: size }, (_, index): Question => {
    const number = index + 1;
    const [light, dark] = ['a', 'b'].map((theme) => `${number}${theme}`.padStart(64, '0')) as [
      string,
      string,
    ];
    for (const hash of [light, dark]) files.set(hash, new Uint8Array(1000 + number));
    return {
      id: `q${number}`,
      section: 'BioBiochem',
      topic: '1A',
      passageId: index < 4 ? 'p1' : null,
      stem: `Stem ${number}`,
      choices: ['First', 'Second', 'Third', 'Fourth'],
      correctIndex: index % 4,
      explanation: {
        takeaway: `Takeaway ${number}`,
        reasoning: `![](fig:f)\n\nReasoning ${number}`,
        choiceNotes: [null, null, null, null],
        skillNote: null,
        evidence: [],
      },
      figures: {
        f: {
          caption: 'A curve',
          alt: `Figure ${number}`,
          width: 340,
          height: 200,
          light,
          dark,
          onCard: false,
        },
      },
      imageUrls: [light, dark].map(figureUrl),
      math: {},
      reasoningSkill: 1,
      baseSeconds: 97,
      version: 1,
      keyCorrectedIn: null,
    };
  });
  const passage: Passage = {
    id: 'p1',
    section: 'BioBiochem',
    body: 'The enzyme was purified.',
    figures: {},
    imageUrls: [],
    math: {},
    version: 1,
  };
  return { questions, passages: [passage], files };
}
