import fc from 'fast-check';
import { carryPick, keyWasCorrected } from './corrections';

const version = (number, choices, correctIndex) => ({
  version: number,
  choices: [...choices],
  correctIndex,
});
const first = version(1, 'abcd', 0);
const pick = (chosenIndex) => ({ chosenIndex, isCorrect: chosenIndex === 0, questionVersion: 1 });
const carried = (chosenIndex, ...later) => {
  const result = carryPick(pick(chosenIndex), [first, ...later]);
  return [result.chosenIndex, result.isCorrect];
};

it('regrades both ways when the key is corrected', () => {
  const corrected = version(2, 'abcd', 2);
  expect([0, 1, 2].map((index) => carried(index, corrected))).toEqual([
    [0, false],
    [1, false],
    [2, true],
  ]);
});

it('follows the text through any reordering, and grades it by the new key', () => {
  const order = fc.shuffledSubarray([...'abcd'], { minLength: 4 });
  fc.assert(
    fc.property(order, fc.nat(3), fc.nat(3), (choices, key, chosen) => {
      const next = version(2, choices, key);
      const place = choices.indexOf(first.choices[chosen]);
      expect(carried(chosen, next)).toEqual([place, place === key]);
      expect(keyWasCorrected(first, next)).toBe(choices[key] !== 'a');
    }),
    { seed: 1 },
  );
});

it('lets the grade of a rewritten choice stand, through later edits too', () => {
  expect(carried(1, version(2, 'aXcd', 1), version(3, 'aXcd', 1))).toEqual([1, false]);
  expect(carried(0, version(2, 'Xbcd', 1))).toEqual([0, true]);
});

it('takes a reworded key for no correction, even when it also moves', () => {
  expect(keyWasCorrected(first, version(2, 'Xbcd', 0))).toBe(false);
  expect(keyWasCorrected(first, version(2, 'cbXd', 2))).toBe(false);
  expect(carried(0, version(2, 'cbXd', 2))).toEqual([2, true]);
});

it('gives a late answer the same result as one carried at each correction', () => {
  const history = [first, version(2, 'dXba', 3), version(3, 'Xdab', 3)];
  const stepwise = carryPick(carryPick(pick(1), history.slice(0, 2)), history);
  expect(stepwise).toEqual({ chosenIndex: 3, isCorrect: true, questionVersion: 3 });
  expect(carryPick(pick(1), [...history].reverse())).toEqual(stepwise);
});
