import { useEffect, type ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { updatePage, type ScanPage } from '../../state/scan';
import { PageText } from './PageText';

export function PageResult({ page }: { page: ScanPage }): ReactElement {
  const { id, status } = page;
  useEffect(() => {
    if (status !== 'reading') updatePage(id, { isReviewed: true });
  }, [id, status]);

  switch (status) {
    case 'reading':
      return (
        <>
          <Notice tone="info" icon="loader" message="Reading your page…" />
          <Skeleton cardCount={2} />
        </>
      );
    case 'read':
      return <PageText page={page} />;
    case 'no-text':
      return (
        <>
          <Notice tone="warning" icon="sun" message="No text recognised, try better light." />
          <Text color="textSecondary">
            Lay the page flat and keep your shadow off it. If the photo is sideways or upside down,
            tap Rotate.
          </Text>
        </>
      );
    case 'failed':
      return <Notice message="We could not read this photo. Retake it, or remove it." />;
  }
}
