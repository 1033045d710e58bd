import type { ReactElement, ReactNode } from 'react';

import { Header } from '../../components/ui/Header';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function MistakesHeader({ trailing }: { trailing?: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  return <Header title="My mistakes" onBack={navigation.goBack} trailing={trailing} />;
}
