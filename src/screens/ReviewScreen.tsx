import type { ReactElement } from 'react';
import { SetGate } from '../components/player/SetGate';
import { SetReview } from '../components/player/SetReview';
import type { RootScreenProps } from '../navigation/routes';

export function ReviewScreen({ route }: RootScreenProps<'Review'>): ReactElement {
  const { setId } = route.params;
  return (
    <SetGate key={setId} setId={setId} needs="completed">
      {(content) => <SetReview start={route.params} content={content} />}
    </SetGate>
  );
}
