import { displayNameSchema, type User } from '@stemlark/domain/auth';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { useAccount } from '../../hooks/useRuntime';
import { themedStyles } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { NameDialog } from '../ui/NameDialog';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { formatDate } from '../ui/wording';

export function AccountCard({ user }: { user: User }): ReactElement {
  const styles = useStyles();
  const { rename } = useAccount();
  const [renaming, setRenaming] = useState(false);
  return (
    <Card>
      <Row gap={space.md}>
        <View aria-hidden style={styles.initial}>
          <Text variant="numeral" tone="brand" allowFontScaling={false}>
            {[...user.displayName][0]?.toUpperCase()}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="small">{user.email}</Text>
          {user.subscriptionExpiresAt !== null && (
            <Text variant="small" tone="good">
              Active until {formatDate(user.subscriptionExpiresAt)}
            </Text>
          )}
        </View>
        <IconButton
          icon="create-outline"
          label="Change display name"
          onPress={() => setRenaming(true)}
          style={styles.edit}
        />
      </Row>
      {renaming && (
        <NameDialog
          title="Display name"
          initial={user.displayName}
          schema={displayNameSchema}
          onSave={rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  initial: {
    width: size.button,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brandWash,
  },
  words: { flex: 1 },
  edit: { marginHorizontal: -space.sm },
}));
