import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { Footer } from '../../components/ui/Footer';
import { Notice } from '../../components/ui/Notice';
import { loadDictionary } from '../../content/dictionary';
import { formatCount } from '../../domain/formatCount';
import { joinPageTexts } from '../../domain/ocr/buildScannedText';
import { useScanStore } from '../../state/scan';

interface ReviewFooterProps {
  pageIndex: number;
  remainingLength: number;
  onSelectPage: (pageIndex: number) => void;
  onAdd: (text: string) => void;
}

/** Offers each unreviewed page before it offers to add the text. */
export function ReviewFooter({
  pageIndex,
  remainingLength,
  onSelectPage,
  onAdd,
}: ReviewFooterProps): ReactElement {
  const pages = useScanStore((scan) => scan.pages);
  const unreviewedIndex = pages.findIndex((page, index) => !page.isReviewed && index !== pageIndex);
  if (unreviewedIndex !== -1) {
    return (
      <Footer>
        <DoubleTapGuard resetKey={pageIndex}>
          <Button
            label={`Check page ${unreviewedIndex + 1}`}
            onPress={() => onSelectPage(unreviewedIndex)}
          />
        </DoubleTapGuard>
      </Footer>
    );
  }

  const text = joinPageTexts(
    pages.map((page) => page.text),
    loadDictionary(),
  );
  const excessLength = text.length - remainingLength;
  const canAdd = text !== '' && excessLength <= 0 && pages.every((page) => page.isReviewed);
  return (
    <Footer>
      {excessLength > 0 && (
        <Notice
          message={`This text is ${formatCount(excessLength, 'character')} too long for your essay.`}
        />
      )}
      <DoubleTapGuard resetKey={pageIndex}>
        <Button
          label="Add to essay"
          icon="check"
          isDisabled={!canAdd}
          onPress={() => onAdd(text)}
        />
      </DoubleTapGuard>
    </Footer>
  );
}
