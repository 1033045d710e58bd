import { getHours } from 'date-fns/getHours';
import { useMemo, type ReactElement } from 'react';

import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Entrance } from '../../components/ui/Entrance';
import { Screen } from '../../components/ui/Screen';
import { useIsLargeText } from '../../components/ui/useIsLargeText';
import { SIGNUP_GRANT_TENTHS } from '../../domain/credits';
import { listScoredSummaries } from '../../domain/essaySummary';
import { describeGoal } from '../../domain/goal/describeGoal';
import { useBalanceTenths } from '../../hooks/useBalanceTenths';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useNow } from '../../hooks/useNow';
import { usePreferencesStore } from '../../state/preferences';
import { GoalOfferCard } from '../goal/GoalOfferCard';
import { useFocusedSummaries } from '../history/useFocusedSummaries';
import { OfflineNotice } from '../shared/OfflineNotice';
import { HomeHeader } from './HomeHeader';
import { LastScoreCard } from './LastScoreCard';
import { StreakCard } from './StreakCard';
import { UpNext } from './UpNext';

export function HomeScreen(): ReactElement {
  const now = useNow();
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsLargeText() || isShortScreen;
  const greeting = isCompact ? 'Hello' : getGreeting(now);
  const goal = usePreferencesStore((preferences) => preferences.goal);
  const balanceTenths = useBalanceTenths();
  const summaries = useFocusedSummaries();
  const scoredSummaries = useMemo(() => listScoredSummaries(summaries), [summaries]);
  const hasScores = scoredSummaries.length > 0;
  const isNewAccount = !hasScores && (balanceTenths ?? SIGNUP_GRANT_TENTHS) === SIGNUP_GRANT_TENTHS;
  const tagline = isNewAccount ? 'Your first three essays are free' : 'What will you write today?';

  return (
    <Screen
      header={
        <HomeHeader
          title={hasScores ? greeting : 'Welcome'}
          subtitle={goal ? describeGoal(goal, now) : tagline}
          isCompact={isCompact}
        />
      }
    >
      <OfflineNotice detail="You can still write, scan and practise." />
      {hasScores ? (
        <>
          <Entrance>
            <LastScoreCard scoredSummaries={scoredSummaries} />
          </Entrance>
          <Entrance index={1}>
            <StreakCard scoredSummaries={scoredSummaries} now={now} />
            <GoalOfferCard />
          </Entrance>
        </>
      ) : (
        <Entrance>
          <Card>
            <EmptyState
              title="Write your first essay"
              message="Type it or scan a page. You get a score, corrections and what to do next."
            />
          </Card>
        </Entrance>
      )}
      <Entrance index={2}>
        <UpNext summaries={summaries} now={now} />
      </Entrance>
    </Screen>
  );
}

function getGreeting(now: number): string {
  const hour = getHours(now);
  if (hour < 5) return 'Hello';
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}
