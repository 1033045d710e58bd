import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { DICTIONARY_CREDIT } from '../../content/dictionaryCredit';
import type { ScreenProps } from '../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen header={<Header title="About" onBack={navigation.goBack} />}>
      <Card>
        <EmptyState
          title="Greenpen"
          message={`Essay Writing Coach\nVersion ${Constants.expoConfig?.version}`}
        />
      </Card>
      <RowCard>
        <ListRow
          title="Scores are estimates"
          subtitle="An AI service marks your essays, and it can be wrong. Your real exam result may be different."
        />
        <ListRow
          title="We are independent"
          subtitle="Greenpen is not affiliated with, or approved by, the owners of IELTS, TOEFL, SAT, GRE, PTE, Cambridge English or the Duolingo English Test."
        />
        <ListRow title="Dictionary" subtitle={DICTIONARY_CREDIT} />
        <ListRow title="Open-source licences" onPress={() => navigation.navigate('Licences')} />
      </RowCard>
    </Screen>
  );
}
