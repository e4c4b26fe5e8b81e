import { SECTION_FACTS, TOPICS, type Section, type Topic } from '@stemlark/domain/blueprint';
import { availableCount } from '@stemlark/domain/builder/counts';
import {
  sectionsIn,
  toggled,
  topicsIn,
  withTopics,
  type Filters,
} from '@stemlark/domain/builder/plan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Builder } from '../../hooks/useBuilder';
import { Row } from '../ui/Row';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { outOf } from '../ui/wording';
import { CheckRow } from './CheckRow';
import { countInSource } from './labels';

interface Props {
  builder: Builder;
  sections: readonly Section[];
  query: string;
}

export function TopicList({
  builder: { plan, pool, change },
  sections,
  query,
}: Props): ReactElement {
  const found = TOPICS.filter((topic) => isFound(topic, query));
  if (found.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No topic by that name"
        message="Try a broader word, such as “cells” or “acids”."
      />
    );
  }

  const row = ({ code, name, section }: Topic): ReactElement => {
    const record = pool.records.get(code);
    const available = availableCount(pool, { ...plan, sections: [section], topics: [code] });
    return (
      <CheckRow
        key={code}
        label={name}
        detail={record ? `${outOf(record.correct, record.total)} correct` : 'Not tried yet'}
        count={countInSource(available, plan.source)}
        tone={section}
        checked={plan.topics.includes(code)}
        onPress={() => change(withTopics(plan, toggled(plan.topics, code)))}
      />
    );
  };

  return (
    <>
      {sections.map((section) => {
        const topics = found.filter((topic) => topic.section === section);
        return (
          topics.length > 0 && (
            <View key={section}>
              <Row spread style={styles.heading}>
                <Text variant="label" tone={section} level={3}>
                  {SECTION_FACTS[section].name}
                </Text>
                <Text variant="caption" color="inkMuted">
                  {standingOf(section, plan)}
                </Text>
              </Row>
              {topics.map(row)}
            </View>
          )
        );
      })}
    </>
  );
}

function isFound({ code, name, section }: Topic, query: string): boolean {
  const words =
    `${code} ${name.replace('&', '& and')} ${SECTION_FACTS[section].name}`.toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => words.includes(word));
}

function standingOf(section: Section, filters: Filters): string {
  if (!sectionsIn(filters).includes(section)) return 'Not included';
  const picked = topicsIn(filters, section).filter((code) => filters.topics.includes(code));
  return picked.length > 0 ? `${picked.length} picked` : 'All, until you choose';
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, paddingBottom: space.xs },
});
