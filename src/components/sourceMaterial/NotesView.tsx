import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SourceMaterialOf } from '../../domain/sourceMaterial';
import { NumberBadge } from '../NumberBadge';
import { Prose } from './Prose';

export function NotesView({ notes }: { notes: SourceMaterialOf<'notes'> }): ReactElement {
  return (
    <>
      <Prose text={notes.situation} />
      {notes.points.map((point, index) => (
        <View key={index} style={styles.point}>
          <NumberBadge value={index + 1} tone="primary" />
          <Prose text={point} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
});
