import type { ReactElement } from 'react';
import { SetGate } from '../components/player/SetGate';
import { SetPlayer } from '../components/player/SetPlayer';
import type { RootScreenProps } from '../navigation/routes';

export function PlayerScreen({ route }: RootScreenProps<'Player'>): ReactElement {
  const { setId } = route.params;
  return (
    <SetGate key={setId} setId={setId} needs="open">
      {(content) => <SetPlayer setId={setId} content={content} />}
    </SetGate>
  );
}
