import type { ReactElement } from 'react';
import { Chat } from '../components/tutor/Chat';
import { EarlierThreads } from '../components/tutor/EarlierThreads';
import { useTutorChat } from '../hooks/useTutorChat';
import type { TabScreenProps } from '../navigation/routes';

/** The general thread, with a way into the threads about questions. */
export function TutorScreen({ navigation }: TabScreenProps<'Tutor'>): ReactElement {
  const chat = useTutorChat(null);
  const openThread = (questionId: string): void =>
    navigation.navigate('TutorThread', { questionId });
  return (
    <Chat
      chat={chat}
      lead={
        chat.earlier.length > 0 && <EarlierThreads threads={chat.earlier} onOpen={openThread} />
      }
    />
  );
}
