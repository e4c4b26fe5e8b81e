import type { Question } from '@stemlark/domain/content';
import { useCallback, useEffect, useState } from 'react';
import { useLayout } from '../../hooks/useLayout';

/** Longer than a double tap, and shorter than reading a verdict. */
const SETTLE_MS = 500;

export type Tab = 'passage' | 'question';

interface State {
  questionId: string;
  passageId: string | null;
  tab: Tab;
  evidence?: readonly string[];
  revealed: boolean;
  justRevealed: boolean;
  /** The moment after a reveal, in which a second tap must not skip the explanation. */
  settling: boolean;
}

export interface Visit extends State {
  /** There is room for a passage beside its question. */
  sideBySide: boolean;
  /** For want of that room, the passage and the question take turns. */
  tabbed: boolean;
  questionHidden: boolean;
  openTab(tab: Tab): void;
  showEvidence(quotes: readonly string[]): void;
}

/** What is in view while one question is open. A passage that is still `unread` comes first. */
export function useVisit(question: Question, revealed: boolean, unread: boolean): Visit {
  const { id: questionId, passageId } = question;
  const sideBySide = useLayout().landscape;
  const tabbed = !sideBySide && passageId !== null;

  const arrival = (newPassage: boolean): State => ({
    questionId,
    passageId,
    tab: newPassage && unread && tabbed ? 'passage' : 'question',
    revealed,
    justRevealed: false,
    settling: false,
  });
  const [state, setState] = useState(() => arrival(true));
  if (state.questionId !== questionId) setState(arrival(state.passageId !== passageId));
  else if (state.revealed !== revealed)
    setState({ ...arrival(false), justRevealed: revealed, settling: revealed });

  useEffect(() => {
    if (!state.settling) return;
    const timer = setTimeout(() => setState((was) => ({ ...was, settling: false })), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [state.settling]);

  return {
    ...state,
    sideBySide,
    tabbed,
    questionHidden: tabbed && state.tab === 'passage',
    openTab: useCallback((tab) => setState((was) => ({ ...was, tab, evidence: undefined })), []),
    showEvidence: useCallback(
      (quotes) => setState((was) => ({ ...was, tab: 'passage', evidence: [...quotes] })),
      [],
    ),
  };
}
