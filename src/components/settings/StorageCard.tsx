import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStudy, useStudyActions } from '../../hooks/useStudy';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { counted, formatBytes } from '../ui/wording';

export function StorageCard(): ReactElement {
  const { clear } = useStudyActions().downloads;
  const downloads = [...useStudy((state) => state.downloads).values()];
  const [asking, setAsking] = useState(false);
  const used = formatBytes(downloads.reduce((sum, download) => sum + download.bytes, 0));
  const ready = downloads.filter((download) => download.status === 'ready').length;

  return (
    <Card label="Downloads">
      <Row spread wrap>
        <View>
          <Text variant="heading">{used} used</Text>
          <Text variant="small">{ready > 0 ? counted(ready, 'set') : 'No sets'} on this phone</Text>
        </View>
        <Button
          label="Clear downloads"
          variant="secondary"
          compact
          disabled={downloads.length === 0}
          onPress={() => setAsking(true)}
        />
      </Row>
      {asking && (
        <ConfirmDialog
          title="Clear downloads?"
          message={`This frees ${used}. Your sets and answers stay, but you’ll need a connection to open them.`}
          confirmLabel="Clear"
          onConfirm={clear}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
