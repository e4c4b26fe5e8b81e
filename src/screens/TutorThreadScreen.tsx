import type { ReactElement } from 'react';
import { AttachedQuestion } from '../components/tutor/AttachedQuestion';
import { Chat } from '../components/tutor/Chat';
import { useTutorChat } from '../hooks/useTutorChat';
import type { RootScreenProps } from '../navigation/routes';

/** Opens over the Player or Review, which keep their place beneath it. */
export function TutorThreadScreen({
  navigation,
  route,
}: RootScreenProps<'TutorThread'>): ReactElement {
  const chat = useTutorChat(route.params?.questionId ?? null);
  return (
    <Chat
      chat={chat}
      lead={chat.subject && <AttachedQuestion subject={chat.subject} />}
      onClose={navigation.goBack}
    />
  );
}
