import type { SkillKey } from './blueprint';

interface SkillGuide {
  asks: string;
  /** How a stem that tests the skill tends to read. */
  cues: string[];
  steps: string[];
  trap: string;
}

export const SKILL_GUIDES: Record<SkillKey, SkillGuide> = {
  sci1: {
    asks: 'Recognize a concept in any form it takes: a definition, an example, an equation or a graph.',
    cues: ['Which of the following best describes…', 'This is an example of…'],
    steps: [
      'Strip the story from the stem and name the concept underneath.',
      'State its definition or equation to yourself before you read the choices.',
      'Where two choices are close, find the one feature that tells them apart.',
    ],
    trap: 'A neighboring term that sounds familiar. Learn look-alikes in pairs, by their difference.',
  },
  sci2: {
    asks: 'Use a principle you know to predict, explain or calculate something you have not seen.',
    cues: ['What would most likely happen if…', 'Which of the following best explains…'],
    steps: [
      'Note what is given and what is asked, with units.',
      'Pick the principle that links them, and follow it one step at a time.',
      'Predict the direction or rough size of the answer, then look for it among the choices.',
    ],
    trap: 'Stopping one step early. The result of the first step is usually among the choices.',
  },
  sci3: {
    asks: 'Judge how a study was built: its variables, its controls, and what it can and cannot show.',
    cues: ['Why did the researchers include…', 'Which change would best test…'],
    steps: [
      'Name what was changed, what was measured and what was held constant.',
      'Ask what else could have produced the same result.',
      'Choose the control or change that rules out that one rival explanation.',
    ],
    trap: 'Reading cause into a study that assigned no one to a condition.',
  },
  sci4: {
    asks: 'Read a table or graph, and draw only the conclusion that its numbers support.',
    cues: ['Based on Figure 1…', 'Which conclusion is best supported by the data?'],
    steps: [
      'Read the axes, units, legend and control before any data point.',
      'Compare two conditions that differ in one thing, and say the trend in plain words.',
      'Check error bars or p-values before you call a difference real.',
    ],
    trap: 'A statement that is true in the textbook, but that these data do not show.',
  },
  cars1: {
    asks: 'Say what the author says: the main idea, a detail, or what a word means in its place.',
    cues: ['The central claim of the passage is…', 'As used in the passage, the word means…'],
    steps: [
      'Go back to the lines, and read a sentence on each side.',
      'Check whose view it is: the author’s, or one the author is reporting.',
      'Put it in your own words, then match meaning rather than wording.',
    ],
    trap: 'A choice that borrows the passage’s words, but is broader or stronger than its claim.',
  },
  cars2: {
    asks: 'See how the argument holds together: what supports what, and what it takes for granted.',
    cues: ['The author mentions this in order to…', 'The argument depends on the assumption that…'],
    steps: [
      'Find the claim that the detail is there to serve.',
      'Name the detail’s job: example, concession, contrast or conclusion.',
      'Test an assumption by denying it. If the argument still stands, it was not needed.',
    ],
    trap: 'A choice that says correctly what the lines state, but not why they are there.',
  },
  cars3: {
    asks: 'Carry the author’s idea to a new case, or weigh a new fact against the argument.',
    cues: ['Which finding would most weaken…', 'Which situation is most analogous to…'],
    steps: [
      'Reduce the author’s claim to a rule, with the subject matter left out.',
      'Take the new information as true, however unlikely it seems.',
      'Ask whether the rule predicts it, conflicts with it or says nothing about it.',
    ],
    trap: 'A choice that shares the passage’s topic but not its logic.',
  },
};
