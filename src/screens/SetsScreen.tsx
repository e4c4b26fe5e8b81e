import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { FirstSync } from '../components/sets/FirstSync';
import { NewSetButton } from '../components/sets/NewSetButton';
import { SetFilterBar } from '../components/sets/SetFilterBar';
import { SetRow } from '../components/sets/SetRow';
import { Notice } from '../components/ui/Notice';
import { pageColumn, Screen } from '../components/ui/Screen';
import { EmptyState } from '../components/ui/States';
import { usePullToRefresh } from '../components/ui/usePullToRefresh';
import { space } from '../constants/theme';
import { useSession } from '../hooks/useRuntime';
import { EVERY_SET, useSetList } from '../hooks/useSetList';
import { useStudy, useStudyActions } from '../hooks/useStudy';

export function SetsScreen(): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EVERY_SET);
  const { shown, total } = useSetList(filter);
  const synced = useStudy((state) => state.catalog !== null);
  const locked = useSession((session) => !session.user?.subscriptionActive);
  const scrolling = {
    refreshControl: usePullToRefresh(useStudyActions().sync),
    contentContainerStyle: [pageColumn('wide'), styles.list],
  };

  const nothing =
    total > 0 ? (
      <EmptyState
        icon="funnel-outline"
        title="No sets match"
        message="None of your sets fit this filter."
        action={{ label: 'Show all sets', onPress: () => setFilter(EVERY_SET) }}
      />
    ) : (
      <EmptyState
        icon="albums-outline"
        title="No sets yet"
        message="Choose your sections, size and timing. Sets from all your devices show up here."
        action={
          locked
            ? undefined
            : { label: 'Build a set', onPress: () => navigation.navigate('Builder') }
        }
      />
    );

  return (
    <Screen
      title="Sets"
      width="wide"
      scroll={false}
      onBack={locked ? () => navigation.dispatch(StackActions.popTo('Paywall')) : undefined}
      action={!locked && <NewSetButton />}
    >
      <View style={[pageColumn('wide'), styles.top]}>
        {locked && (
          <Notice
            icon="lock-closed-outline"
            message="Your sets and downloads are locked until your plan is active."
          />
        )}
        {total > 0 && <SetFilterBar filter={filter} onChange={setFilter} />}
      </View>
      {shown.length > 0 ? (
        <FlatList
          role="list"
          data={shown}
          renderItem={({ item }) => <SetRow set={item} locked={locked} />}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          {...scrolling}
        />
      ) : (
        <ScrollView {...scrolling}>{synced ? nothing : <FirstSync />}</ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingBottom: space.xs },
  list: { flexGrow: 1, gap: space.md, paddingTop: space.xs, paddingBottom: space.xxxl },
});
