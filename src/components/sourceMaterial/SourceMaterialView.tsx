import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../constants/layout';
import type { SourceMaterial } from '../../domain/sourceMaterial';
import { Text } from '../ui/Text';
import { ChartView } from './chart/ChartView';
import { DiscussionView } from './DiscussionView';
import { LecturePlayer } from './LecturePlayer';
import { NotesView } from './NotesView';
import { Prose } from './Prose';

interface SourceMaterialViewProps {
  material: SourceMaterial;
}

/** Has no padding or background: put it on a `surface`, in a card or a sheet. */
export function SourceMaterialView({ material }: SourceMaterialViewProps): ReactElement {
  return (
    <View style={styles.material}>
      <Text variant="label" role="heading">
        {material.title}
      </Text>
      <MaterialBody material={material} />
    </View>
  );
}

function MaterialBody({ material }: SourceMaterialViewProps): ReactElement {
  switch (material.kind) {
    case 'chart':
      return <ChartView chart={material} />;
    case 'readingAndLecture':
      return (
        <>
          <Prose text={material.reading} />
          <LecturePlayer key={material.lecture} lecture={material.lecture} />
        </>
      );
    case 'passage':
      return <Prose text={material.text} />;
    case 'discussion':
      return <DiscussionView discussion={material} />;
    case 'notes':
      return <NotesView notes={material} />;
  }
}

const styles = StyleSheet.create({
  material: { gap: GAP },
});
