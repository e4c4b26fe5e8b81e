/** Works out what each column of a sheet, or each property of a JSON record, holds. */
import { bareName } from '../labels';
import type { ReadOptions } from '../options';

/** Such as "Correct option id" and "Answer text". */
const COMPOUND_KEY_NAMES =
  'correct correctanswer correctoption correctchoice correctresponse rightanswer rightoption answer'
    .split(' ')
    .flatMap((start) =>
      ',key,letter,label,id,ids,index,idx,number,no,text'.split(',').map((end) => start + end),
    )
    .join(' ');

/** Each field's names without case, spaces or punctuation. Where a file has several, the first wins. */
const FIELD_NAMES = {
  id: 'id questionid qid itemid uid uuid questionnumber questionno qno number no sno srno slno',
  section: 'section mcatsection examsection subject subjectname',
  topic: 'topiccode aamccategory contentcategory topic topicname category',
  skill: 'skill reasoningskill skillnumber sirs',
  seconds: 'seconds baseseconds',
  passageId: 'passageid passagenumber passageno',
  passage: 'passagetext passagebody passage context article stimulus vignette paragraph paragraphs',
  passageImage: 'passageimage passagefigure',
  stem: 'stem questionstem questiontext question mcq prompt questions questiontitle ques q text',
  image: 'image questionimage stemimage imagefile imagepath imageurl figure picture img',
  imageAlt: 'imagealt alt alttext',
  choices: 'choices options answerchoices answeroptions answers alternatives opts',
  distractors: 'distractors incorrectanswers wronganswers',
  key: `key answerkey correctanswer correctoption correctchoice correctletter answerletter correctindex correctanswerindex correctoptionindex answerindex answeridx rightanswer correct answer ans correctans correctanswers label gold target goldlabel cop ${COMPOUND_KEY_NAMES}`,
  explanation:
    'explanation explanations answerexplanation explanationtext rationale reasoning solution feedback generalfeedback explain exp fullexplanation detailedexplanation support',
  explanationImage: 'explanationimage explanationimages explanationfigure',
  explanationImageAlt: 'explanationimagealt',
  takeaway: 'takeaway',
  skillNote: 'skillnote',
  evidence: 'evidence',
  markup: 'markup',
  figureData: 'figuredata',
  passageFigureData: 'passagefiguredata',
};

export type Field = keyof typeof FIELD_NAMES;

const FIELD_BY_NAME = new Map(
  Object.entries(FIELD_NAMES).flatMap(([field, names]) =>
    names.split(' ').map((name) => [name, field as Field] as const),
  ),
);
const CHOICE =
  /^((?:answer)?(?:option|choice)s?|opt?|answer|ans|alternative|response|)([a-j]|\d)(?:text)?$/;
const NOTE = /^(whynot|explanation|exp|rationale|reason|feedback)([a-j]|\d)$/;
const DISTRACTOR = /^(distractor|(incorrect|wrong)(answer|option|choice)?)\d$/;
/** As in "Correct answer (A-D)" and "Question - max 120 characters". */
const HINT = /\(.*\)|\s[-–—]\s.*\w\s\w.*/gs;

/** Positions in the list of names. `choices` and `notes` are in the order A, B, C and so on. */
export interface Columns {
  names: readonly string[];
  fields: Partial<Record<Field, number>>;
  choices: (number | undefined)[];
  notes: (number | undefined)[];
  distractors: number[];
  /** Further columns that say which choice is right. */
  otherKeys: number[];
  unread: number[];
}

export function isFieldName(name: string): boolean {
  const bare = bareName(name);
  return FIELD_BY_NAME.has(bare) || [CHOICE, NOTE, DISTRACTOR].some((kind) => kind.test(bare));
}

/** Orders columns such as "option A" or "choice 0". Where two series overlap, the longer wins. */
function series(names: readonly string[], kind: RegExp): (number | undefined)[] {
  const members = names.flatMap((name, column) => {
    const [, prefix, mark] = kind.exec(name) ?? [];
    return mark ? { column, mark, family: `${prefix}${/\d/.test(mark) ? '#' : ''}` } : [];
  });
  const kin = (family: string): typeof members =>
    members.filter((member) => member.family === family);
  const columns: (number | undefined)[] = [];
  for (const { column, mark, family } of members.toSorted(
    (a, b) => kin(b.family).length - kin(a.family).length,
  )) {
    const firstNumber = kin(family).some((member) => member.mark === '0') ? '0' : '1';
    columns[mark.charCodeAt(0) - (family.endsWith('#') ? firstNumber : 'a').charCodeAt(0)] ??=
      column;
  }
  return [...columns];
}

export function findColumns(names: readonly string[], map: ReadOptions['map'] = []): Columns {
  const meaning = (name: string): string => FIELD_BY_NAME.get(name) ?? name;
  const own = names.map((name) => (name.trim() === '#' ? 'number' : bareName(name)));
  const mapped = new Map(map.map(([field, column]) => [bareName(column), bareName(field)]));
  const taken = new Set(own.flatMap((name) => mapped.get(name) ?? []).map(meaning));
  const known = own.map((name, column) => {
    const unhinted = bareName(names[column]?.replace(HINT, '') ?? '');
    const plain = isFieldName(name) || own.includes(unhinted) ? name : unhinted;
    return mapped.get(name) ?? (taken.has(meaning(plain)) ? '' : plain);
  });

  const choices = series(known, CHOICE);
  const fields: Columns['fields'] = {};
  for (const [name, field] of FIELD_BY_NAME) {
    if (known.includes(name)) fields[field] ??= known.indexOf(name);
  }
  if (choices.length > 1 && fields.choices === known.indexOf('answers')) delete fields.choices;
  // Where other columns hold the choices, "Answers", or Moodle's "Answer 1" and "Answer 2", are keys.
  const keys = known.flatMap((name, column) => {
    const isSpare = column !== fields.choices && !choices.includes(column) && !taken.has('key');
    return meaning(name) === 'key' || (isSpare && /^answer[s12]$/.test(name)) ? column : [];
  });
  if (keys.length > 0) fields.key ??= keys[0];
  // A "text" that isn't the question, and comes before it, is what the question is about.
  if (known.slice(0, fields.stem ?? 0).includes('text')) fields.passage ??= known.indexOf('text');
  const notes = series(known, NOTE);
  const distractors = known.flatMap((name, column) => (DISTRACTOR.test(name) ? column : []));
  const read = new Set([...Object.values(fields), ...choices, ...notes, ...distractors, ...keys]);
  return {
    names,
    fields,
    choices,
    notes,
    distractors,
    otherKeys: keys.filter((column) => column !== fields.key),
    unread: [...names.keys()].filter((column) => !read.has(column)),
  };
}

export function hasChoices({ fields, choices, distractors }: Columns): boolean {
  return (
    choices.filter((column) => column !== undefined).length > 2 ||
    distractors.length > 0 ||
    'choices' in fields ||
    'distractors' in fields
  );
}
