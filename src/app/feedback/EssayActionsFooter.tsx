import type { ReactElement } from 'react';

import { ButtonRow } from '../../components/ui/ButtonRow';
import { Footer } from '../../components/ui/Footer';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function EssayActionsFooter({ essayId }: { essayId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Footer>
      <ButtonRow
        secondary={{
          label: 'Ask tutor',
          icon: 'message-circle',
          onPress: () => navigation.navigate('Tutor', { essayId }),
        }}
        primary={{
          label: 'Revise',
          icon: 'edit-3',
          onPress: () => navigation.navigate('Editor', { parentEssayId: essayId }),
        }}
      />
    </Footer>
  );
}
