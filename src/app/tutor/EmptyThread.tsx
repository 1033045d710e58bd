import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/ui/EmptyState';
import { GUTTER } from '../../constants/layout';

export function EmptyThread({ hasEssay }: { hasEssay: boolean }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon="message-circle"
        title={hasEssay ? 'Ask about this essay' : 'Ask about writing'}
        message={
          hasEssay
            ? 'Your AI tutor can explain a score or a correction, and what to try next.'
            : 'Your AI tutor helps with ideas, structure, grammar and style.'
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
});
