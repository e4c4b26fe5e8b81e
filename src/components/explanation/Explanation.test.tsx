import Ionicons from '@expo/vector-icons/Ionicons';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Explanation } from './Explanation';

beforeAll(() => Ionicons.loadFont());

const layered = {
  takeaway: 'Methyl is small.',
  reasoning: 'It is alanine.',
  choiceNotes: [null, 'Serine is polar.', 'Cysteine has sulfur.', 'Proline is a ring.'],
  skillNote: 'Read the table.',
  evidence: ['Table 1'],
};

function show(props = {}, explanation = layered) {
  const question = {
    section: 'CARS',
    topic: 'Humanities',
    reasoningSkill: 2,
    correctIndex: 0,
    baseSeconds: 102,
    figures: {},
    math: {},
    explanation,
  };
  render(
    <Explanation
      question={question}
      chosenIndex={2}
      isCorrect={false}
      seconds={72}
      skillRecord={{ correct: 7, total: 13 }}
      onShowEvidence={jest.fn()}
      {...props}
    />,
  );
}
const headings = () => screen.getAllByRole('heading').map((heading) => heading.props.children);

it('leads a miss with the takeaway and the student’s own mistake', () => {
  show();
  expect(headings()).toEqual([
    'Incorrect. The answer is A.',
    'Takeaway',
    'Why not your answer',
    'Why A is right',
    'The other choices',
    'Reasoning skill 2',
  ]);
  expect(screen.root).toHaveTextContent(
    /Cysteine has sulfur.*It is alanine.*Serine is polar.*Proline is a ring.*You: 7 of 13/,
  );
});

it('leaves out the layers that a one-block explanation lacks', () => {
  show(
    { chosenIndex: null, isCorrect: null },
    {
      takeaway: null,
      reasoning: 'Because.',
      choiceNotes: [null, null, null, null],
      skillNote: null,
      evidence: [],
    },
  );
  expect(headings()).toEqual(['Omitted. The answer is A.', 'Why A is right', 'Reasoning skill 2']);
  expect(screen.queryByText('Show the evidence')).toBeNull();
});

it('opens the guide to the skill of the question’s own section', () => {
  show();
  fireEvent.press(screen.getByRole('button', { name: 'Skill guide' }));
  expect(screen.getByRole('heading', { name: 'Reasoning within the text' })).toBeOnTheScreen();
  expect(screen.getByText(/Test an assumption by denying it/)).toBeOnTheScreen();
});

it('keeps a report that could not be saved, to send again', async () => {
  const onReport = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  show({ onReport });
  fireEvent.press(screen.getByRole('button', { name: 'Report a problem' }));
  fireEvent.changeText(screen.getByLabelText('What is wrong?'), 'B is right too');
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  await screen.findByText(/was not saved/);
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  await screen.findByText(/^Thanks/);
  expect(onReport.mock.calls).toEqual([['B is right too'], ['B is right too']]);
});
