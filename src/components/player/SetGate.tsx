import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useOpenSet } from '../../hooks/useOpenSet';
import { useServices } from '../../hooks/useRuntime';
import { useSetContent } from '../../hooks/useSetContent';
import type { RootScreenProps } from '../../navigation/routes';
import type { SetContent } from '../../services/content/setContent';
import { Screen } from '../ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '../ui/States';

const OFFLINE = {
  mobile: {
    title: 'Download needed',
    message: 'This set isn’t on your phone. Reconnect to open it, or to download it for later.',
  },
  desktop: { title: 'Connection needed', message: 'This set will open when you’re back online.' },
};

interface Props {
  setId: string;
  /** A set at the other stage is sent on: a completed one to Results, an open one to the Player. */
  needs: 'open' | 'completed';
  children: (content: SetContent) => ReactElement;
}

/** Everything that can stand between a set's address and its questions. */
export function SetGate({ setId, needs, children }: Props): ReactElement {
  const navigation = useNavigation<RootScreenProps<'Player' | 'Review'>['navigation']>();
  const { surface } = useServices();
  const stage = useOpenSet(setId);
  const loaded = useSetContent(setId);

  useEffect(() => {
    if (stage === needs) return;
    if (stage === 'completed') navigation.replace('Results', { setId });
    if (stage === 'open') navigation.replace('Player', { setId });
  }, [navigation, stage, needs, setId]);

  if (stage === needs && loaded.status === 'ready') return children(loaded.content);

  function obstacle(): ReactElement {
    if (stage === 'missing') {
      return (
        <EmptyState
          icon="albums-outline"
          title="This set isn’t here"
          message="It was deleted, or it hasn’t reached this device yet."
          action={{
            label: 'See your sets',
            onPress: () => navigation.popTo('Tabs', { screen: 'Sets' }),
          }}
        />
      );
    }
    if (stage === 'completed' && needs === 'open')
      return <LoadingState label="Opening your results…" />;
    if (loaded.status !== 'failed') return <LoadingState label="Opening your set…" />;
    if (!loaded.offline)
      return (
        <ErrorState title="This set didn’t open" message={loaded.message} onRetry={loaded.retry} />
      );
    return (
      <EmptyState
        {...OFFLINE[surface]}
        icon="cloud-offline-outline"
        tone="warn"
        action={{ label: 'Try again', onPress: loaded.retry }}
      />
    );
  }

  return (
    <Screen
      title={needs === 'open' ? 'Practice' : 'Review'}
      width="wide"
      onClose={navigation.goBack}
    >
      {obstacle()}
    </Screen>
  );
}
