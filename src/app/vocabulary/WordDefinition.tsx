import upperFirst from 'lodash/upperFirst';
import uniq from 'lodash/uniq';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Notice } from '../../components/ui/Notice';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { FONTS } from '../../constants/typography';
import type { Definition } from '../../domain/callables';
import { getErrorReason } from '../../firebase/callError';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserId } from '../../hooks/useUserId';
import { usePreferencesStore } from '../../state/preferences';
import { loadDefinition } from '../../state/wordLookup';
import { ConsentRequest } from '../shared/ConsentRequest';
import { REASON_MESSAGES } from '../shared/errorMessages';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineNotice } from '../shared/OfflineNotice';

/** Loads again by itself when the connection returns or the learner gives consent. */
export function WordDefinition({ word }: { word: string }): ReactElement {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const hasAiConsent = usePreferencesStore((preferences) => preferences.hasAiConsent);
  const canUseServer = isOnline && hasAiConsent;
  const {
    value: definition,
    error,
    isLoading,
    reload,
  } = useAsyncValue(
    useCallback(() => loadDefinition(userId, word, canUseServer), [userId, word, canUseServer]),
  );

  if (isLoading) return <Skeleton cardCount={1} />;
  if (definition) return <DefinitionDetails {...definition} />;
  if (!isOnline) return <OfflineNotice detail="The meaning will appear when you connect." />;
  if (!hasAiConsent) return <DefinitionConsent />;
  if (getErrorReason(error) === 'word-not-found') {
    return <Notice tone="neutral" icon="info" message={REASON_MESSAGES['word-not-found']} />;
  }
  return <ErrorNotice error={error} onRetry={reload} />;
}

function DefinitionConsent(): ReactElement {
  const [hasDeclined, setHasDeclined] = useState(false);
  if (hasDeclined) {
    return (
      <Button
        label="Look up the meaning"
        icon="book-open"
        variant="secondary"
        onPress={() => setHasDeclined(false)}
      />
    );
  }
  return (
    <>
      <Text>To explain a word, we send that word, and nothing else, to an AI service.</Text>
      <ConsentRequest onDecline={() => setHasDeclined(true)} />
    </>
  );
}

function DefinitionDetails({ partOfSpeech, definition, synonyms }: Definition): ReactElement {
  return (
    <>
      <View style={styles.meaning}>
        <Text color="primary" style={styles.partOfSpeech}>
          {partOfSpeech}
        </Text>
        <Text style={styles.definition}>{upperFirst(definition)}</Text>
      </View>
      {synonyms.length > 0 && (
        <View style={styles.section}>
          <Text variant="chip" color="textSecondary" role="heading">
            Similar words
          </Text>
          <View style={styles.synonyms}>
            {uniq(synonyms).map((synonym) => (
              <Chip key={synonym} label={synonym} tone="violet" />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  meaning: { gap: 2 },
  partOfSpeech: { fontFamily: FONTS.italic },
  definition: { fontSize: 17, lineHeight: 25 },
  section: { gap: 8, marginTop: 4 },
  synonyms: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
