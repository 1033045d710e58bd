import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ButtonRow } from './ButtonRow';

export function EssayActionsFooter({ essayId }: { essayId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Footer>
      <ButtonRow>
        <Button
          label="Ask tutor"
          icon="message-circle"
          variant="secondary"
          onPress={() => navigation.navigate('Tutor', { essayId })}
        />
        <Button
          label="Revise"
          icon="edit-3"
          onPress={() => navigation.navigate('Editor', { parentEssayId: essayId })}
        />
      </ButtonRow>
    </Footer>
  );
}
