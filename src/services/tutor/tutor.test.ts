import { createStudyStore } from '../../store/studyStore';
import { threadIn } from '../../store/tutorStore';
import { ApiError } from '../api/errors';
import { createTutor } from './tutor';

const stored = [
  { role: 'user', text: 'Why?', createdAt: 5 },
  { role: 'tutor', text: 'Because.', createdAt: 5 },
];

function device() {
  const notes = new Map();
  const routes = {
    '/tutor/threads': () => ({ threads: [{ questionId: 'q1', updatedAt: 5 }] }),
    '/tutor/messages': jest.fn(() => ({ messages: stored })),
    '/questions': () => ({
      questions: [{ id: 'q1', explanation: { reasoning: 'It is alanine.' } }],
    }),
    '/tutor': jest.fn(() => ({ text: 'Yes.', math: {} })),
  };
  const study = {
    store: createStudyStore(),
    api: { request: async ({ url, data }) => routes[url](data) },
    cache: {
      get: async (key) => notes.get(key) ?? null,
      set: async (key, value) => notes.set(key, value),
    },
    sync: jest.fn(),
  };
  return { routes, study, tutor: createTutor(study) };
}

it('copies recent threads once, so that a later launch can read them offline', async () => {
  const { routes, study, tutor } = device();
  await tutor.open(null);
  await tutor.open(null);
  expect(routes['/tutor/messages']).toHaveBeenCalledTimes(1);

  study.api.request = () => Promise.reject(new ApiError(0, 'unreachable', 'Offline'));
  const relaunched = createTutor(study);
  await relaunched.open('q1');
  expect(threadIn(relaunched.store.getState(), 'q1').messages).toEqual(stored);
});

it('sends the three fields, once for a double tap, and leaves a draft alone for a quick prompt', async () => {
  const { routes, tutor } = device();
  await tutor.open('q1');
  tutor.setDraft('q1', 'Half a thought');
  await Promise.all([tutor.send('q1', 'Deep dive'), tutor.send('q1', 'Deep dive')]);
  expect(routes['/tutor'].mock.calls).toEqual([
    [{ questionId: 'q1', explanation: 'It is alanine.', text: 'Deep dive' }],
  ]);
  expect(threadIn(tutor.store.getState(), 'q1').draft).toBe('Half a thought');
});

it.each([new ApiError(0, 'timeout', 'Too slow'), new ApiError(504, 'internal', 'From a proxy')])(
  'says that the tutor is busy and keeps the draft: %s',
  async (error) => {
    const { routes, tutor } = device();
    routes['/tutor'].mockRejectedValue(error);
    tutor.setDraft(null, 'What is pKa? ');
    await tutor.send(null, 'What is pKa?');
    expect(threadIn(tutor.store.getState(), null)).toMatchObject({
      draft: 'What is pKa? ',
      sending: null,
      messages: [],
      failure: { reason: 'Tutor is busy, try again' },
    });
  },
);
