import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { GradientHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { Correction } from '../../domain/correction';
import { getDisplayTitle, type AnalysedEssay } from '../../domain/essay';
import { buildWhyQuestion } from '../../domain/tutor/suggestedQuestions';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { CorrectionPanel } from './corrections/CorrectionPanel';
import { CorrectionsTab } from './corrections/CorrectionsTab';
import { EssayTab } from './corrections/EssayTab';
import { useCorrectionSelection } from './corrections/useCorrectionSelection';
import { EssayActionsFooter } from './EssayActionsFooter';
import { ExportPdfButton } from './ExportPdfButton';
import { OverviewTab } from './overview/OverviewTab';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'essay', label: 'Essay' },
  { value: 'corrections', label: 'Corrections' },
] as const;
type Tab = (typeof TABS)[number]['value'];

export function ResultView({ essay }: { essay: AnalysedEssay }): ReactElement {
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [tab, setTab] = useState<Tab>('overview');
  const selection = useCorrectionSelection(essay.feedback.corrections);
  const { selectedCorrection } = selection;

  function openTab(nextTab: Tab, correction?: Correction): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setTab(nextTab);
    selection.selectCorrection(correction);
  }

  function askWhy(correction: Correction): void {
    navigation.navigate('Tutor', { essayId: essay.id, draftMessage: buildWhyQuestion(correction) });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <GradientHeader
          title={getDisplayTitle(essay)}
          subtitle={essay.version > 1 ? `Version ${essay.version}` : undefined}
          onBack={navigation.goBack}
          trailing={<ExportPdfButton essay={essay} />}
        >
          <SegmentedControl options={TABS} value={tab} onChange={openTab} />
        </GradientHeader>
      }
      footer={
        selectedCorrection ? (
          <CorrectionPanel
            correction={selectedCorrection}
            selection={selection}
            onAskWhy={askWhy}
          />
        ) : (
          <EssayActionsFooter essayId={essay.id} />
        )
      }
    >
      {tab === 'overview' && <OverviewTab essay={essay} />}
      {tab === 'essay' && <EssayTab essay={essay} selection={selection} scrollRef={scrollRef} />}
      {tab === 'corrections' && (
        <CorrectionsTab
          corrections={essay.feedback.corrections}
          selection={selection}
          onShowInEssay={(correction) => openTab('essay', correction)}
          onAskWhy={askWhy}
        />
      )}
    </Screen>
  );
}
