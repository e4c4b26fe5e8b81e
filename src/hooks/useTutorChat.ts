import { useFocusEffect } from '@react-navigation/native';
import {
  isUnderExam,
  subjectOf,
  TUTOR_NOTICES,
  type ThreadSubject,
  type ThreadSummary,
  type TutorOverview,
} from '@stemlark/domain/tutor';
import { format } from 'date-fns';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { createTutor, type Tutor } from '../services/tutor/tutor';
import type { Study } from '../services/study';
import { threadIn, type Thread } from '../store/tutorStore';
import { useStudy, useStudyActions } from './useStudy';

export interface TutorChat extends Omit<Thread, 'question'> {
  isGeneral: boolean;
  subject: ThreadSubject | null;
  /** The threads about questions, newest first. */
  earlier: ThreadSummary[];
  /** Messages left today, when that is known. */
  remaining: number | null;
  /** Why nothing can be sent right now. */
  blocked: string | null;
  loadError: string | null;
  reload(): void;
  setDraft(draft: string): void;
  send(text: string): void;
}

// One per signed-in student, so that a draft or an awaited reply outlives its screen.
const tutors = new WeakMap<Study, Tutor>();

function tutorOf(study: Study): Tutor {
  const tutor = tutors.get(study) ?? createTutor(study);
  tutors.set(study, tutor);
  return tutor;
}

function whyBlocked(
  online: boolean,
  underExam: boolean,
  overview: TutorOverview | null,
): string | null {
  if (!online) return TUTOR_NOTICES.offline;
  if (overview?.available === false) return TUTOR_NOTICES.notSetUp;
  if (underExam) return TUTOR_NOTICES.underExam;
  if (overview?.allowance.remaining !== 0) return null;
  return `${TUTOR_NOTICES.usedUp} You get more at ${format(overview.allowance.resetsAt, 'p')}.`;
}

export function useTutorChat(questionId: string | null): TutorChat {
  const study = useStudyActions();
  const tutor = tutorOf(study);
  const state = useStore(tutor.store);
  const online = useStudy((each) => each.online);
  const underExam = useStudy(
    ({ sets }) => questionId !== null && isUnderExam(sets.values(), questionId),
  );

  // Refreshing after each sync covers reconnecting, a new day and messages from another device.
  useFocusEffect(
    useCallback(() => {
      void tutor.open(questionId);
      return study.store.subscribe(({ lastSyncAt }, was) => {
        if (lastSyncAt !== was.lastSyncAt) void tutor.open(questionId);
      });
    }, [study, tutor, questionId]),
  );

  const { overview } = state;
  const { question, ...thread } = threadIn(state, questionId);
  const summaries = overview?.threads ?? [];
  const summary = summaries.find((each) => each.questionId === questionId);
  return {
    ...thread,
    isGeneral: questionId === null,
    subject: question ? subjectOf(question) : (summary?.subject ?? null),
    earlier: summaries.filter((each) => each.subject !== null),
    remaining: online && overview?.available ? overview.allowance.remaining : null,
    blocked: whyBlocked(online, underExam, overview),
    loadError: online ? state.loadError : null,
    reload: () => void tutor.open(questionId),
    setDraft: (draft) => tutor.setDraft(questionId, draft),
    send: (text) => void tutor.send(questionId, text),
  };
}
