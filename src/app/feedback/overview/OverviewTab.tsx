import type { ReactElement } from 'react';

import { Entrance } from '../../../components/ui/Entrance';
import type { AnalysedEssay } from '../../../domain/essay';
import { TaskResultCard } from '../../practice/TaskResultCard';
import { CommentCard } from './CommentCard';
import { CompareRow } from './CompareRow';
import { CriteriaCard } from './CriteriaCard';
import { NextStepCard } from './NextStepCard';
import { QuestionCard } from './QuestionCard';
import { ReportFeedbackButton } from './ReportFeedbackButton';
import { ScoreCard } from './ScoreCard';

export function OverviewTab({ essay }: { essay: AnalysedEssay }): ReactElement {
  const { feedback } = essay;
  const [firstSuggestion, ...otherSuggestions] = feedback.suggestions;
  return (
    <>
      <Entrance>
        <ScoreCard essay={essay} />
        <TaskResultCard essay={essay} />
        <CompareRow essay={essay} />
      </Entrance>
      <Entrance index={1}>
        {firstSuggestion !== undefined && <NextStepCard suggestion={firstSuggestion} />}
        <CriteriaCard criteria={feedback.criteria} />
      </Entrance>
      <Entrance index={2}>
        <CommentCard
          title="Strengths"
          comments={feedback.strengths}
          bulletIcon="check-circle"
          bulletColor="primary"
        />
        <CommentCard
          title="Weaknesses"
          comments={feedback.weaknesses}
          bulletIcon="alert-circle"
          bulletColor="warning"
        />
        <CommentCard
          title="More suggestions"
          comments={otherSuggestions}
          bulletIcon="arrow-up-circle"
          bulletColor="info"
        />
        <QuestionCard essay={essay} />
        <ReportFeedbackButton feedback={feedback} />
      </Entrance>
    </>
  );
}
