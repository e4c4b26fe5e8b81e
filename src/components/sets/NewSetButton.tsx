import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';

export function NewSetButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="New set"
      icon="add"
      variant="secondary"
      compact
      pill
      onPress={() => navigation.navigate('Builder')}
    />
  );
}
