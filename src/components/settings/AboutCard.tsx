import type { ReactElement } from 'react';
import { View } from 'react-native';
import app from '../../../app.json';
import { space } from '../../constants/theme';
import { BrandMark } from '../ui/BrandMark';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function AboutCard(): ReactElement {
  return (
    <Card label="About">
      <Row gap={space.md}>
        <BrandMark size={44} />
        <View>
          <Text variant="heading">Stemlark</Text>
          <Text variant="small">Version {app.expo.version}</Text>
        </View>
      </Row>
      <Text variant="small">
        MCAT is a registered trademark of the Association of American Medical Colleges (AAMC).
        Stemlark is not affiliated with or endorsed by the AAMC. Practice scores do not predict an
        exam score.
      </Text>
    </Card>
  );
}
