import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { getMarkStyle } from '../../../components/markStyle';
import { Card } from '../../../components/ui/Card';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/ThemeProvider';
import { diffEssays, type DiffSpan } from '../../../domain/comparison/diffEssays';
import { EssayText } from '../EssayText';

interface EssayDiffProps {
  earlierText: string;
  laterText: string;
}

export function EssayDiff({ earlierText, laterText }: EssayDiffProps): ReactElement {
  const colors = useColors();
  const spans = useMemo(() => diffEssays(earlierText, laterText), [earlierText, laterText]);
  const changeStyles = {
    added: getMarkStyle(colors, 'primary'),
    removed: [getMarkStyle(colors, 'danger'), styles.removed],
  };

  function renderSpan({ kind, text }: DiffSpan): ReactNode {
    if (kind === 'unchanged') return text;
    const words = text.trimEnd();
    return (
      <>
        <NativeText style={changeStyles[kind]}>{words}</NativeText>
        {text.slice(words.length)}
      </>
    );
  }

  return (
    <Card>
      <SectionHeading
        title="What changed"
        trailing={
          <Text variant="caption" aria-hidden>
            {renderSpan({ kind: 'removed', text: 'removed   ' })}
            {renderSpan({ kind: 'added', text: 'added' })}
          </Text>
        }
      />
      <EssayText spans={spans} renderSpan={renderSpan} describeParagraph={describeChanges} />
    </Card>
  );
}

function describeChanges(spans: DiffSpan[]): string {
  return spans
    .map(({ kind, text }) => (kind === 'unchanged' ? text : `(${kind}: ${text.trim()}) `))
    .join('');
}

const styles = StyleSheet.create({
  removed: { textDecorationLine: 'line-through' },
});
