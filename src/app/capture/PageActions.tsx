import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '../../components/ui/Chip';
import { Dialog } from '../../components/ui/Dialog';
import type { IconName } from '../../components/ui/Icon';
import { removePage, rotatePage, type ScanPage } from '../../state/scan';

interface PageAction {
  label: string;
  icon: IconName;
  run: () => void;
}

interface PageActionsProps {
  page: ScanPage;
  onRetake: () => void;
}

/** Each action discards the page's text, so it asks first when the user has corrected that text. */
export function PageActions({ page, onRetake }: PageActionsProps): ReactElement {
  const [unconfirmedAction, setUnconfirmedAction] = useState<PageAction>();
  const actions: PageAction[] = [
    { label: 'Rotate', icon: 'rotate-cw', run: () => rotatePage(page) },
    { label: 'Retake', icon: 'camera', run: onRetake },
    { label: 'Remove', icon: 'trash-2', run: () => removePage(page.id) },
  ];
  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <ChipButton
          key={action.label}
          label={action.label}
          icon={action.icon}
          onPress={page.isEdited ? () => setUnconfirmedAction(action) : action.run}
        />
      ))}
      {unconfirmedAction && (
        <Dialog
          title={`${unconfirmedAction.label} this page?`}
          message="You will lose the changes you made to its text."
          action={{
            label: `${unconfirmedAction.label} page`,
            isDestructive: true,
            onPress: unconfirmedAction.run,
          }}
          onClose={() => setUnconfirmedAction(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
});
