/** One stay in the Player: the student's place, the clock, and the writes that follow from them. */
import type { Draft } from '@stemlark/domain/changes';
import type { Question } from '@stemlark/domain/content';
import type { Mode, PracticeSet } from '@stemlark/domain/sets';
import {
  afterChoosing,
  afterStriking,
  modeSwitch,
  timeStateOf,
  workOn,
  type TimeState,
} from '@stemlark/domain/sitting';
import { createStopwatch } from '@stemlark/domain/stopwatch';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Study } from './study';

const SAVE_EVERY_SEC = 5;

export interface SittingState {
  /** This device's own place, which another device's never moves. */
  index: number;
  paused: boolean;
  elapsedSec: number;
  time: TimeState;
  /** Set when time runs low or out, until it is dismissed. */
  warning: Exclude<TimeState, 'plenty'> | null;
}

export interface Sitting {
  store: StoreApi<SittingState>;
  /** Lets the clock run on these questions. Call what it returns when they go out of sight. */
  attend(questions: readonly Question[]): () => void;
  choose(choice: number): void;
  strike(choice: number): void;
  reveal(): void;
  toggleFlag(): void;
  goTo(index: number): void;
  step(by: 1 | -1): void;
  setPaused(paused: boolean): void;
  switchMode(mode: Mode): void;
  dismissWarning(): void;
  /** Runs once everything before it is on disk, and never if a write fails. */
  whenSaved(action: () => void): void;
  end(): void;
}

/** Gives the changes to write, which may be none. */
type Action = (question: Question) => Draft[] | void;

export function openSitting(study: Study, opened: PracticeSet): Sitting {
  const setId = opened.id;
  const stored = (): PracticeSet => study.store.getState().sets.get(setId) ?? opened;
  const watch = createStopwatch(stored, () => performance.now());
  const store = createStore<SittingState>(() => ({
    index: opened.currentIndex,
    paused: false,
    elapsedSec: opened.elapsedSec,
    time: timeStateOf(opened.timeLimitSec, opened.elapsedSec),
    warning: null,
  }));

  let questions: readonly Question[] = [];
  let attended = false;
  let nextTick: ReturnType<typeof setTimeout> | undefined;
  let writing = false;
  let waiting: Action[] = [];
  /** After a failed write only the student's own actions try again, or the alert would keep returning. */
  let failed = false;

  const isOver = (): boolean => stored().mode === 'exam' && store.getState().time === 'up';
  const ending = (): Draft[] => [{ entity: 'end', setId }];

  async function write(drafts: Draft[]): Promise<boolean> {
    const all = [...watch.unsaved(), ...drafts];
    if (all.length === 0 || stored().deleted) return true;
    failed = !(await study.save(...all));
    return !failed;
  }

  /** At once if no write is under way, else in order. A failed write drops whatever waited on it. */
  function act(action: Action): void {
    waiting.push(action);
    drain();
  }

  function drain(): void {
    while (!writing && waiting.length > 0) {
      const action = waiting.shift();
      const question = questions[store.getState().index];
      if (!action || !question || stored().status === 'completed') continue;
      const drafts = action(question);
      if (!drafts) continue;
      writing = true;
      void write(isOver() ? ending() : drafts).then((saved) => {
        writing = false;
        if (!saved) waiting = [];
        drain();
      });
    }
  }

  /** Starts or stops the clock as things now stand, and shows its reading. */
  function tick(): void {
    clearTimeout(nextTick);
    const set = stored();
    const was = store.getState();
    const id = set.questionIds[was.index] ?? null;
    const running = attended && !was.paused && id !== null && !workOn(set, id).verdict;
    watch.run(running ? id : null);

    const elapsedMs = watch.elapsedMs();
    const elapsedSec = Math.floor(elapsedMs / 1000);
    const time = timeStateOf(set.timeLimitSec, elapsedSec);
    const warning = time === was.time || time === 'plenty' ? was.warning : time;
    store.setState({ elapsedSec, time, warning });
    if (running) nextTick = setTimeout(tick, 1000 - (elapsedMs % 1000));

    if (failed || !attended) return;
    if (isOver()) act(ending);
    else if (elapsedSec > was.elapsedSec && elapsedSec - set.elapsedSec >= SAVE_EVERY_SEC)
      void write([]);
  }

  function stopOrStart(): void {
    tick();
    if (stored().status !== 'completed') void write([]);
  }

  const select = (change: typeof afterChoosing) => (choice: number) =>
    act(({ id: questionId, correctIndex, version }) => {
      const was = workOn(stored(), questionId, version);
      if (was.verdict) return;
      const { chosenIndex, struck } = change(was, choice);
      const drafts: Draft[] = [];
      if (struck.length !== was.struck.length)
        drafts.push({ entity: 'strikes', setId, questionId, struck, questionVersion: version });
      if (chosenIndex !== was.chosenIndex) {
        const isCorrect = chosenIndex === null ? null : chosenIndex === correctIndex;
        drafts.push({
          entity: 'answer',
          setId,
          questionId,
          chosenIndex,
          isCorrect,
          questionVersion: version,
        });
      }
      return drafts;
    });

  function move(index: number): void {
    if (!questions[index]) return;
    store.setState({ index });
    tick();
    // Nothing is lost if this one fails, so the next question doesn't wait for it.
    void write([{ entity: 'position', setId, currentIndex: index }]);
  }

  return {
    store,
    choose: select(afterChoosing),
    strike: select(afterStriking),
    goTo: (index) => act(() => move(index)),
    step: (by) => act(() => move(store.getState().index + by)),
    switchMode: (mode) => act(() => modeSwitch(stored(), mode)),
    dismissWarning: () => store.setState({ warning: null }),
    whenSaved: (action) => act(() => void action()),
    end: () => act(ending),

    attend(shown) {
      questions = shown;
      attended = true;
      const unsubscribe = study.store.subscribe(tick);
      tick();
      return () => {
        unsubscribe();
        attended = false;
        stopOrStart();
      };
    },

    reveal: () =>
      act(({ id: questionId }) => {
        const { chosenIndex, verdict } = workOn(stored(), questionId);
        if (chosenIndex !== null && !verdict) return [{ entity: 'reveal', setId, questionId }];
      }),

    toggleFlag: () =>
      act(({ id: questionId }) => {
        const flagged = !study.store.getState().history.get(questionId)?.flagged;
        return [{ entity: 'flag', setId, questionId, flagged }];
      }),

    setPaused(paused) {
      store.setState({ paused });
      stopOrStart();
    },
  };
}
