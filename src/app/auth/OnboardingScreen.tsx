import clamp from 'lodash/clamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '../../components/ui/Button';
import { LIGHT_COLORS } from '../../constants/colors';
import { GAP, RADII } from '../../constants/layout';
import type { ScreenProps } from '../navigation/routes';
import { useAndroidBackHandler } from '../navigation/useAndroidBackHandler';
import { IntroCard } from './IntroCard';
import { FeedbackPicture, PracticePicture, ScanPicture } from './IntroPictures';
import { SignedOutScreen } from './SignedOutScreen';

const SWIPE_DISTANCE = 30;

const INTRO_CARDS = [
  {
    title: 'See exactly what lifts your score',
    message: 'Mistakes marked and explained in your own text, with an estimate for your exam.',
    Picture: FeedbackPicture,
  },
  {
    title: 'Type it, or scan your own page',
    message: 'Write with live hints, or take a photo of an essay on paper. Both work offline.',
    Picture: ScanPicture,
  },
  {
    title: 'Practise for the exam you will take',
    message: 'Guided tasks for IELTS, TOEFL, Cambridge and more. Your first three essays are free.',
    Picture: PracticePicture,
  },
];
const LAST_CARD_INDEX = INTRO_CARDS.length - 1;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const [cardIndex, setCardIndex] = useState(0);
  const card = INTRO_CARDS[cardIndex];
  const isLastCard = cardIndex === LAST_CARD_INDEX;

  const openSignIn = (): void => navigation.navigate('SignIn');
  const moveCard = (offset: number): void =>
    setCardIndex((index) => clamp(index + offset, 0, LAST_CARD_INDEX));
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => moveCard(translationX < 0 ? 1 : -1));

  return (
    <SignedOutScreen
      trailing={
        <Button
          label="Skip"
          variant="gradientText"
          isCompact
          onPress={openSignIn}
          style={styles.skip}
        />
      }
      footer={
        <>
          <PageDots selectedIndex={cardIndex} />
          <Button
            label={isLastCard ? 'Get started' : 'Next'}
            variant="gradientFilled"
            onPress={isLastCard ? openSignIn : () => moveCard(1)}
          />
          <Button
            label="Try a puzzle first"
            variant="gradientOutline"
            onPress={() => navigation.navigate('Puzzle')}
          />
        </>
      }
    >
      {cardIndex > 0 && <AndroidBackHandler onBack={() => moveCard(-1)} />}
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.card}>
          <Animated.View key={cardIndex} entering={FadeIn} style={styles.card}>
            {card && <IntroCard {...card} />}
          </Animated.View>
        </View>
      </GestureDetector>
    </SignedOutScreen>
  );
}

function AndroidBackHandler({ onBack }: { onBack: () => void }): null {
  useAndroidBackHandler(onBack);
  return null;
}

function PageDots({ selectedIndex }: { selectedIndex: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${selectedIndex + 1} of ${INTRO_CARDS.length}`}
      style={styles.dots}
    >
      {INTRO_CARDS.map(({ title }, index) => (
        <View key={title} style={[styles.dot, index === selectedIndex && styles.selectedDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skip: { marginRight: -GAP },
  card: { flexGrow: 1 },
  dots: { flexDirection: 'row', gap: 6, marginBottom: 8 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: LIGHT_COLORS.onGradient,
    opacity: 0.45,
  },
  selectedDot: { width: 24, opacity: 1 },
});
