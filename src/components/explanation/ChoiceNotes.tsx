import type { Question } from '@stemlark/domain/content';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { RichText } from '../rich-text/RichText';
import { Card } from '../ui/Card';
import { LetterDisc } from './LetterDisc';

interface Props {
  label: string;
  question: Question;
  includes: (choiceIndex: number) => boolean;
  tone?: 'bad';
}

/** The mistake behind each of some wrong choices. Draws nothing if the author explained none. */
export function ChoiceNotes({ label, question, includes, tone }: Props): ReactElement | null {
  const notes = question.explanation.choiceNotes.flatMap((note, index) =>
    note && includes(index) ? { note, index } : [],
  );
  if (notes.length === 0) return null;
  return (
    <Card label={label}>
      {notes.map(({ note, index }) => (
        <View key={index} style={styles.row}>
          <LetterDisc index={index} tone={tone} />
          <View style={styles.note}>
            <RichText text={note} assets={question} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  note: { flex: 1 },
});
