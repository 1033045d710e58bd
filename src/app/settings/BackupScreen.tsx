import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { IconSquare } from '../../components/ui/IconSquare';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { GAP } from '../../constants/layout';
import { formatCount } from '../../domain/formatCount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserId } from '../../hooks/useUserId';
import { exportBackup, importBackup, type ImportSummary } from '../../state/backup';
import type { ScreenProps } from '../navigation/routes';
import { ErrorNotice } from '../shared/ErrorNotice';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const userId = useUserId();
  const [importSummary, setImportSummary] = useState<ImportSummary>();
  const exportAction = useAsyncAction(() => exportBackup(userId));
  const importAction = useAsyncAction(async () => {
    setImportSummary(undefined);
    setImportSummary(await importBackup(userId));
  });

  return (
    <Screen header={<Header title="Backup" onBack={navigation.goBack} />}>
      <Text color="textSecondary">
        Greenpen keeps your essays on this phone, not on our server. Use a backup file to move them
        to a new phone.
      </Text>
      <BackupCard
        icon={<IconSquare icon="upload" />}
        title="Save a copy"
        message="One file with your essays, feedback, chats, words and progress. Anyone who has the file can read it."
      >
        <ErrorNotice error={exportAction.error} />
        <Button
          label="Export a backup"
          isDisabled={importAction.isRunning}
          isLoading={exportAction.isRunning}
          onPress={exportAction.run}
        />
      </BackupCard>
      <BackupCard
        icon={<IconSquare icon="download" tone="info" />}
        title="Restore a copy"
        message="Adds what this phone does not have yet. Your credits do not change."
      >
        <ErrorNotice error={importAction.error} />
        {importSummary && (
          <Notice tone="info" icon="check" message={describeImport(importSummary)} />
        )}
        <Button
          label="Import a backup"
          variant="secondary"
          isDisabled={exportAction.isRunning}
          isLoading={importAction.isRunning}
          onPress={importAction.run}
        />
      </BackupCard>
    </Screen>
  );
}

interface BackupCardProps {
  icon: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

function BackupCard({ icon, title, message, children }: BackupCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.titleRow}>
        {icon}
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}

function describeImport({ essayCount, changedEssayCount }: ImportSummary): string {
  if (changedEssayCount === 0) return 'Backup restored: it had no new essays.';
  const addedText = `Backup restored: ${formatCount(changedEssayCount, 'essay')} added`;
  const existingCount = essayCount - changedEssayCount;
  return existingCount > 0 ? `${addedText}, ${existingCount} already here.` : `${addedText}.`;
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  title: { flex: 1 },
});
