import type { ReactElement } from 'react';

import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow } from '../../components/ui/ListRow';

/** The rows that say what the AI service receives. The consent sheet and Privacy both show them. */
export function ConsentPoints(): ReactElement {
  return (
    <>
      <ListRow
        leading={<IconSquare icon="send" />}
        title="What we send"
        subtitle="Your essay, its title and question, your messages to the tutor, and words you look up. They go to an AI service outside Greenpen."
      />
      <ListRow
        leading={<IconSquare icon="eye-off" tone="info" />}
        title="What we never send"
        subtitle="Your email address, your photos and your drafts."
      />
      <ListRow
        leading={<IconSquare icon="smartphone" tone="violet" />}
        title="Where it is kept"
        subtitle="Essays stay on your phone. Our server deletes each result when your phone has it."
      />
    </>
  );
}
