import { useNavigation } from '@react-navigation/native';
import { answeredCount, type PracticeSet } from '@stemlark/domain/sets';
import { MODE_NAMES } from '@stemlark/domain/timing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import { useOfflineCopy } from '../../hooks/useSetList';
import { describeTime } from '../sets/describeSet';
import { DownloadBadge } from '../sets/DownloadBadge';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const ORIGINS = {
  desktop: { label: 'Started on desktop', icon: 'desktop-outline' },
  mobile: { label: 'Started on phone', icon: 'phone-portrait-outline' },
} as const;

export function ResumeCard({ set }: { set: PracticeSet }): ReactElement {
  const navigation = useNavigation();
  const { surface } = useServices();
  const copy = useOfflineCopy(set.id);
  const [answered, total] = [answeredCount(set), set.questionIds.length];
  const origin = set.createdOn !== surface && <Badge {...ORIGINS[set.createdOn]} />;

  return (
    <Card
      accent
      label="Resume"
      aside={copy.state === 'needed' ? <DownloadBadge copy={copy} /> : origin}
    >
      <View style={{ gap: 2 }}>
        <Text variant="heading" numberOfLines={2}>
          {set.name}
        </Text>
        <Text variant="small">
          Question {set.currentIndex + 1} of {total} · {MODE_NAMES[set.mode]} · {describeTime(set)}
        </Text>
        <ProgressBar
          value={answered / total}
          label={`${answered} of ${total} answered`}
          style={{ marginTop: space.sm }}
        />
      </View>
      <Button
        label="Resume set"
        icon="play"
        onPress={() => navigation.navigate('Player', { setId: set.id })}
      />
    </Card>
  );
}
