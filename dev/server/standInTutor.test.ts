import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standInTutor } from './standInTutor';

const lesson = {
  question: {
    passage: null,
    stem: 'How does X act?',
    choices: ['a', 'b', 'c', 'd'],
    correctIndex: 0,
  },
  explanation: {
    takeaway: 'A higher Kₘ marks a **competitive** inhibitor.',
    reasoning: '(Figure: Two curves.)\n\nUse $v = k[S]$.',
    choiceNotes: [null, 'That lowers both constants.', null, null],
    skillNote: 'Find which number moved.',
  },
};

async function lastReply(...messages) {
  const turns = [];
  for (const text of messages) {
    turns.push({ role: 'user', text });
    turns.push({ role: 'tutor', text: await standInTutor.reply(lesson, turns) });
  }
  return turns.at(-1).text;
}

test('the walk-through and the deep dive teach from the explanation, as a stand-in', async () => {
  assert.match(await lastReply('Walk through the formula'), /v = k\[S\].*Sanity check.*stand-in/s);
  assert.match(await lastReply('Deep dive'), /Find which number moved.*lowers both.*stand-in/s);
});

test('a quick check withholds its answer, marks the attempt, and is new each time', async () => {
  assert.doesNotMatch(await lastReply('Quick check'), /competitive/);
  assert.match(await lastReply('Quick check', 'Competitive?'), /^\*\*Correct/);
  assert.match(await lastReply('Quick check', 'noncompetitive'), /^\*\*Not quite/);
  assert.match(await lastReply('Quick check', 'Quick check', 'b'), /^\*\*Correct/);
});
