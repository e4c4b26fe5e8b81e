import type { MathTable } from '@stemlark/domain/richText/formula';
import {
  TUTOR_NOTICES,
  tutorRequestSchema,
  type TutorOverview,
  type TutorReply,
} from '@stemlark/domain/tutor';
import { Router } from 'express';
import { currentUser } from '../auth/guards';
import { ApiError, parseRequest } from '../http/errors';
import type { Services } from '../services';
import { createTypesetter } from '../typeset/typesetter';
import { loadAllowance, spendMessage } from './allowance';
import { loadLesson } from './lesson';
import type { Turn } from './model';
import { loadMessages, loadThreads, saveMessages } from './threads';

const MESSAGES_SHOWN = 200;
/** Even, so that what the model reads starts with the student. */
const MESSAGES_REMEMBERED = 12;
const TYPESET_BUDGET_MS = 15_000;

const threadQuery = tutorRequestSchema.pick({ questionId: true });

/** PostgreSQL can't store a NUL. */
function storable(text: string): string {
  return text.replaceAll('\0', '\uFFFD');
}

export function tutorRoutes({ database: { db }, tutorModel: model, logger }: Services): Router {
  const router = Router();
  const typesetter = createTypesetter();

  /** A reply is worth having even if its formulas must be shown as their source. */
  async function mathIn(text: string): Promise<MathTable> {
    try {
      return (await typesetter.typeset([text], AbortSignal.timeout(TYPESET_BUDGET_MS))).math;
    } catch (error) {
      logger.error(error, 'Could not typeset a tutor’s reply');
      return {};
    }
  }

  router.get('/tutor/threads', async (_req, res) => {
    const userId = currentUser(res).id;
    const [allowance, threads] = await Promise.all([
      loadAllowance(db, userId),
      loadThreads(db, userId),
    ]);
    res.json({ available: model !== null, allowance, threads } satisfies TutorOverview);
  });

  router.get('/tutor/messages', async (req, res) => {
    const { questionId = null } = parseRequest(threadQuery, req.query);
    res.json({ messages: await loadMessages(db, currentUser(res).id, questionId, MESSAGES_SHOWN) });
  });

  router.post('/tutor', async (req, res) => {
    const request = parseRequest(tutorRequestSchema, req.body);
    if (!model) throw new ApiError('unavailable', TUTOR_NOTICES.notSetUp);
    const userId = currentUser(res).id;
    const { questionId = null } = request;
    const lesson = await loadLesson(db, userId, request);
    const earlier = await loadMessages(db, userId, questionId, MESSAGES_REMEMBERED);
    const asked: Turn = { role: 'user', text: storable(request.text) };
    const turns = [...earlier.map(({ role, text }) => ({ role, text })), asked];

    const reply = await spendMessage(db, userId, async () => {
      const text = await model.reply(lesson, turns).then(storable, (cause: unknown) => {
        throw new ApiError('timeout', TUTOR_NOTICES.busy, { cause });
      });
      const math = await mathIn(text);
      await saveMessages(db, userId, questionId, [
        { ...asked, math: {} },
        { role: 'tutor', text, math },
      ]);
      return { text, math };
    });
    res.json(reply satisfies TutorReply);
  });

  return router;
}
