import Ionicons from '@expo/vector-icons/Ionicons';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { highlighters } from '../../constants/colors';
import { useFigureSource } from '../../hooks/useFigureSource';
import { NO_ASSETS } from './context';
import { RichText } from './RichText';

jest.mock('../../hooks/useFigureSource');

beforeAll(() => Ionicons.loadFont());

const piece = {
  glyphs: 'M0 0h500v-500z',
  bars: '',
  width: 500,
  height: 500,
  depth: 0,
  spaceBefore: 0,
};
const curve = {
  caption: 'Rates rise.',
  alt: 'A rising curve',
  width: 340,
  height: 200,
  light: 'day',
  dark: 'night',
  onCard: false,
};
const assets = {
  figures: { curve },
  math: {
    'I:k': { label: 'k sub cat', pieces: [piece] },
    'D:v': { label: 'v equals', pieces: [piece, piece] },
    'I:s': { label: 'sulfate', text: 'SO₄²⁻' },
  },
};

it.each([
  '(R)-2-butanol',
  '(C) is wrong',
  "5'-ATG-3'",
  '[S](mM)',
  'pH<7',
  '> 5 mM',
  '<b>bold</b>',
  '![x](https://example.com/x.png)',
])('shows %s as it was written', (text) => {
  render(<RichText text={text} assets={NO_ASSETS} variant="choice" />);
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

it('draws formulas outside Text, and speaks their paragraph as one', () => {
  render(<RichText text={'With $s$, $k$ rises.\n\n$$v$$'} assets={assets} />);
  expect(screen.getByLabelText('With SO₄²⁻, k sub cat rises.')).toBeOnTheScreen();
  expect(screen.getAllByRole('img').map((image) => image.props['aria-label'])).toEqual([
    'k sub cat',
    'v equals',
  ]);
  const viewsInText = screen.root
    .findAllByType('Text')
    .flatMap((text) => text.findAllByType('View'));
  expect(viewsInText).toHaveLength(0);
});

it('shows the source of a formula that could not be typeset', () => {
  render(<RichText text={'So $\\nope{x}$ it is'} assets={NO_ASSETS} />);
  expect(screen.getByText('So \\nope{x} it is')).toBeOnTheScreen();
});

it('highlights between two tapped words, in either order and across styles', () => {
  const onHighlight = jest.fn();
  render(
    <RichText
      text="One **two** three four"
      assets={NO_ASSETS}
      tool="green"
      onHighlight={onHighlight}
    />,
  );
  fireEvent.press(screen.getByText('three'));
  fireEvent.press(screen.getByText('two'));
  const mark = {
    start: 4,
    end: 13,
    color: 'green',
    quote: 'two three',
    before: 'One ',
    after: ' four\n',
  };
  expect(onHighlight.mock.calls).toEqual([[{ add: [mark], remove: [] }]]);
});

it('colors a stored highlight, and erases it with one tap', () => {
  const onHighlight = jest.fn();
  const highlights = [
    { id: 'h', start: 4, end: 13, color: 'pink', quote: 'two three', before: 'One ', after: '\n' },
  ];
  const props = { text: 'One two three', assets: NO_ASSETS, highlights, onHighlight };
  render(<RichText {...props} />);
  expect(screen.getByText('two three')).toHaveStyle({ backgroundColor: highlighters.pink });
  screen.rerender(<RichText {...props} tool="erase" />);
  fireEvent.press(screen.getByText('three'));
  expect(onHighlight).toHaveBeenCalledWith({ add: [], remove: ['h'] });
});

it('forgets a first tap when the text changes', () => {
  const onHighlight = jest.fn();
  render(<RichText text="First stem" assets={NO_ASSETS} tool="blue" onHighlight={onHighlight} />);
  fireEvent.press(screen.getByText('First'));
  screen.rerender(
    <RichText text="Second stem" assets={NO_ASSETS} tool="blue" onHighlight={onHighlight} />,
  );
  fireEvent.press(screen.getByText('stem'));
  expect(onHighlight).not.toHaveBeenCalled();
});

it('shows a figure with its caption, and opens the viewer', () => {
  useFigureSource.mockReturnValue({ uri: 'file:///day.webp', failed: false });
  render(<RichText text="![](fig:curve)" assets={assets} />);
  expect(useFigureSource).toHaveBeenLastCalledWith('day');
  expect(screen.getByLabelText('A rising curve')).toBeOnTheScreen();
  expect(screen.getByText('Rates rise.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Enlarge figure' }));
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it('describes a figure that failed, and offers a retry', () => {
  const retry = jest.fn();
  useFigureSource.mockReturnValue({ uri: null, failed: true, retry });
  render(<RichText text="![](fig:curve)" assets={assets} />);
  expect(screen.getByText('A rising curve')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalledTimes(1);
});
