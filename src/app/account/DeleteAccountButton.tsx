import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function DeleteAccountButton(): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsDialogOpen(true)} style={styles.button}>
        <Text variant="label" color="danger" align="center">
          Delete account
        </Text>
      </Touchable>
      {isDialogOpen && <DeleteAccountDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
