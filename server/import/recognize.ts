/**
 * Decides which stored question each draft is. Where that is in doubt it adds and warns, because a
 * duplicate can be retired, whereas an overwritten question takes students' answers with it.
 */
import path from 'node:path';
import { groupBy } from './collections';
import { passagesOf, type DraftQuestion } from './drafts';
import { isYaml } from './files';
import { choiceSet, comparable, fingerprint, isAlike, isRewording, isUnrelated } from './likeness';
import { quoted, someOf, type ProblemLog } from './problems';
import type { StoredBank, StoredQuestion } from './stored';

/** Thousands of questions can share a stem or a set of choices; comparing them all is quadratic. */
const MAX_COMPARED = 20;

class Recognizer {
  private readonly claimed: Set<string>;
  private readonly byFingerprint: Map<string, StoredQuestion[]>;
  private readonly byFile: Map<string, StoredQuestion[]>;
  private readonly rewordingInBank: (draft: DraftQuestion) => StoredQuestion | undefined;

  constructor(
    private readonly bank: StoredBank,
    private readonly log: ProblemLog,
    ownIds: readonly string[],
  ) {
    const stored = [...bank.questions.values()];
    this.claimed = new Set(ownIds);
    this.byFingerprint = groupBy(stored, (each) => fingerprint(each));
    this.byFile = groupBy(stored, (each) => each.sourceFile);
    this.rewordingInBank = this.rewordingFinder(stored);
  }

  recognizeFile(file: string, drafts: readonly DraftQuestion[]): void {
    const twins: StoredQuestion[] = [];
    const strangers = drafts.filter((draft) => {
      const twin = this.byFingerprint
        .get(fingerprint(draft))
        ?.find((each) => this.couldBe(draft, each));
      if (twin) twins.push(this.claim(draft, twin));
      return !twin;
    });

    // The unchanged questions show which earlier import this file is a corrected copy of.
    const earlier = [...groupBy(twins, (twin) => twin.sourceFile)]
      .filter(([source, same]) => source === path.resolve(file) || same.length * 2 >= drafts.length)
      .flatMap(([source]) => this.byFile.get(source) ?? []);
    const rewordingInEarlier = this.rewordingFinder(earlier);
    const added = strangers.filter((draft) => {
      const original = rewordingInEarlier(draft);
      if (original)
        this.log.warn(
          draft.place,
          `It has no id, and was taken as a correction of ${this.claim(draft, original).id}.`,
        );
      return !original;
    });
    for (const draft of added) this.add(draft);

    const before = new Set([...earlier, ...(this.byFile.get(path.resolve(file)) ?? [])]);
    const dropped = [...before].filter(({ id, retired }) => !retired && !this.claimed.has(id));
    if (added.length > 0 && dropped.length > 0) {
      this.log.warn(
        { file, record: null },
        `This file no longer has ${someOf(
          dropped.map(({ id }) => id),
          20,
        )}, and they stay in the bank. If its new questions replace them, retire them so that there are no duplicates.`,
      );
    }
  }

  private add(draft: DraftQuestion): void {
    const similar = this.rewordingInBank(draft);
    if (similar) {
      this.log.warn(
        draft.place,
        `It is added as new, but may be a duplicate of ${similar.id}, ${quoted(similar.stem)}. If it replaces that question, retire ${similar.id}.`,
      );
    }
    if (this.bank.questions.has(draft.id)) {
      this.log.error(
        draft.place,
        `It is an older wording of ${draft.id}, which has since been corrected. Remove it, or work from a fresh export.`,
      );
    }
  }

  private claim(draft: DraftQuestion, stored: StoredQuestion): StoredQuestion {
    this.claimed.add(stored.id);
    draft.id = stored.id;
    return stored;
  }

  private couldBe({ passage }: DraftQuestion, { id, passageId }: StoredQuestion): boolean {
    return (
      !this.claimed.has(id) &&
      isAlike(passage?.body ?? '', this.bank.passages.get(passageId ?? '')?.body ?? '')
    );
  }

  private rewordingFinder(among: readonly StoredQuestion[]): Recognizer['rewordingInBank'] {
    const open = among.filter(({ id, retired }) => !retired && !this.claimed.has(id));
    const byStem = groupBy(open, ({ stem }) => comparable(stem));
    const byChoices = groupBy(open, choiceSet);
    return (draft) =>
      [byStem.get(comparable(draft.stem)), byChoices.get(choiceSet(draft))]
        .flatMap((group) => group?.slice(0, MAX_COMPARED) ?? [])
        .find((stored) => isRewording(draft, stored) && this.couldBe(draft, stored));
  }
}

/** A corrected passage without an id is the one that its questions already belong to. */
function recognizePassages(drafts: readonly DraftQuestion[], bank: StoredBank): void {
  const taken = new Set(passagesOf(drafts).map(({ id }) => id));
  for (const { id, passage } of drafts) {
    const storedId = bank.questions.get(id)?.passageId;
    if (!passage || !storedId || passage.hasOwnId || taken.has(storedId)) continue;
    if (!isAlike(passage.body, bank.passages.get(storedId)?.body ?? '')) continue;
    passage.id = storedId;
    taken.add(storedId);
  }
}

/** Ids such as Q1 recur from sheet to sheet, so an id alone doesn't license an overwrite. */
function refuseCollisions(
  drafts: readonly DraftQuestion[],
  bank: StoredBank,
  log: ProblemLog,
): void {
  const advice = 'Give this one another id, or pass --replace to overwrite that one.';
  for (const draft of drafts.filter(({ hasOwnId }) => hasOwnId)) {
    const stored = bank.questions.get(draft.id);
    if (stored && isUnrelated(draft, stored)) {
      log.error(
        draft.place,
        `The id ${draft.id} belongs to a different question, ${quoted(stored.stem)}. ${advice}`,
      );
    }
  }
  for (const { id, body, place } of passagesOf(drafts)) {
    const stored = bank.passages.get(id);
    if (stored && !isAlike(body, stored.body))
      log.error(
        place,
        `The id ${id} belongs to a different passage, ${quoted(stored.body)}. ${advice}`,
      );
  }
}

/** Gives drafts that came without ids the ids of the stored questions and passages that they are. */
export function recognize(
  drafts: readonly DraftQuestion[],
  bank: StoredBank,
  log: ProblemLog,
  replace = false,
): void {
  const unnamed = drafts.filter(({ hasOwnId }) => !hasOwnId);
  if (unnamed.length > 0) {
    const recognizer = new Recognizer(
      bank,
      log,
      drafts.flatMap(({ id, hasOwnId }) => (hasOwnId ? id : [])),
    );
    for (const [file, own] of groupBy(unnamed, ({ place }) => place.file))
      recognizer.recognizeFile(file, own);
  }
  recognizePassages(drafts, bank);

  // In the bank's own format an id is a promise, so a file may rewrite the questions that it brought.
  const rewritesItsOwn = ({ id, place }: DraftQuestion): boolean =>
    isYaml(place.file) &&
    path.basename(bank.questions.get(id)?.sourceFile ?? place.file) === path.basename(place.file);
  if (!replace)
    refuseCollisions(
      drafts.filter((draft) => !rewritesItsOwn(draft)),
      bank,
      log,
    );
}
