import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { RowList } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';

interface TitledRowCardProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function TitledRowCard({ title, trailing, children }: TitledRowCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <SectionHeading title={title} trailing={trailing} />
      <RowList>{children}</RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 4 },
});
