import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useUserId } from '../../hooks/useUserId';
import { requestDeletionConfirmation } from '../../state/accountDeletion';

export function DeleteAccountButton(): ReactElement {
  const userId = useUserId();
  return (
    <Touchable onPress={() => requestDeletionConfirmation(userId)} style={styles.button}>
      <Text variant="label" color="danger" align="center">
        Delete account
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
