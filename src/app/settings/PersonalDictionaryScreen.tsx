import sortBy from 'lodash/sortBy';
import without from 'lodash/without';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { usePreferencesStore } from '../../state/preferences';
import type { ScreenProps } from '../navigation/routes';

export function PersonalDictionaryScreen({
  navigation,
}: ScreenProps<'PersonalDictionary'>): ReactElement {
  const words = usePreferencesStore((preferences) => preferences.personalWords);
  return (
    <Screen header={<Header title="My words" onBack={navigation.goBack} />}>
      {words.length > 0 ? (
        <WordList words={words} />
      ) : (
        <EmptyState
          icon="book"
          title="No words yet"
          message="If a hint marks a word that is right, tap “Add to my words”."
          action={{ label: 'Write an essay', onPress: () => navigation.navigate('Editor') }}
        />
      )}
    </Screen>
  );
}

function WordList({ words }: { words: string[] }): ReactElement {
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <Text color="textSecondary">Hints never mark these words as spelling mistakes.</Text>
      <RowCard>
        {sortBy(words).map((word) => (
          <ListRow
            key={word}
            title={word}
            trailing={
              <IconButton
                icon="x"
                label={`Remove ${word}`}
                color="textSecondary"
                onPress={() => updatePreferences({ personalWords: without(words, word) })}
                style={styles.remove}
              />
            }
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  remove: { marginVertical: -8 },
});
