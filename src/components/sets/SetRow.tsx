import { StackActions, useNavigation } from '@react-navigation/native';
import { prefillLike, sectionsOf } from '@stemlark/domain/builder/contents';
import { MAX_SET_NAME_LENGTH, type PracticeSet } from '@stemlark/domain/sets';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useOfflineCopy, useSetEntries } from '../../hooks/useSetList';
import { useStudyActions } from '../../hooks/useStudy';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { Menu, type MenuItem } from '../ui/Menu';
import { NameDialog } from '../ui/NameDialog';
import { describeDeletion } from './describeSet';
import { downloadActions } from './downloadActions';
import { SetSummary } from './SetSummary';
import { SwipeActions } from './SwipeActions';

interface Props {
  set: PracticeSet;
  /** The plan has lapsed: the set can be tidied up, and a tap leads back to the plan. */
  locked: boolean;
}

export const SetRow = memo(function SetRow({ set, locked }: Props): ReactElement {
  const navigation = useNavigation();
  const { save, downloads } = useStudyActions();
  const entries = useSetEntries(set);
  const copy = useOfflineCopy(set.id);
  // A failed download keeps the taller row, which has room for its retry button.
  const flat = useLayout().twoColumns && copy.state !== 'failed';
  const [showing, setShowing] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const close = (): void => setShowing(null);
  const setId = set.id;

  const { start, remove } = downloadActions(copy, {
    start: () => void downloads.add(setId),
    remove: () => void downloads.remove(setId),
  });
  const rename: MenuItem = {
    label: 'Rename',
    icon: 'create-outline',
    onPress: () => setShowing('rename'),
  };
  const buildAnother: MenuItem = {
    label: 'Build another like this',
    icon: 'duplicate-outline',
    onPress: () => navigation.navigate('Builder', prefillLike(set, entries)),
  };
  const askToDelete: MenuItem = {
    label: 'Delete',
    icon: 'trash-outline',
    destructive: true,
    onPress: () => setShowing('delete'),
  };

  function open(): void {
    if (locked) navigation.dispatch(StackActions.popTo('Paywall'));
    else navigation.navigate(set.status === 'completed' ? 'Results' : 'Player', { setId });
  }

  function deleteSet(): void {
    close();
    void save({ entity: 'delete', setId });
  }

  return (
    <View role="listitem">
      <SwipeActions actions={[remove, askToDelete]}>
        {(swiped) => (
          <>
            <SetSummary
              set={set}
              sections={sectionsOf(entries)}
              copy={copy}
              flat={flat}
              onPress={() => !swiped && open()}
            />
            <IconButton
              icon="ellipsis-vertical"
              label={`More for ${set.name}`}
              onPress={() => !swiped && setShowing('menu')}
              style={[styles.more, flat && styles.centered]}
            />
            {copy.state === 'failed' && start && (
              <IconButton
                icon="refresh"
                color="brandInk"
                label={start.label}
                onPress={start.onPress}
                style={styles.retry}
              />
            )}
          </>
        )}
      </SwipeActions>
      {showing === 'menu' && (
        <Menu
          visible
          title={set.name}
          items={[rename, !locked && buildAnother, start, remove, askToDelete]}
          onClose={close}
        />
      )}
      {showing === 'rename' && (
        <NameDialog
          title="Rename set"
          initial={set.name}
          maxLength={MAX_SET_NAME_LENGTH}
          onSave={(name) => save({ entity: 'name', setId, name })}
          onClose={close}
        />
      )}
      {showing === 'delete' && (
        <Dialog
          visible
          title="Delete this set?"
          message={describeDeletion(set)}
          actions={[{ label: 'Delete set', variant: 'danger', onPress: deleteSet }]}
          onClose={close}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  more: { position: 'absolute', top: space.xs, right: 0 },
  centered: { top: space.md },
  retry: { position: 'absolute', bottom: 0, right: 0 },
});
