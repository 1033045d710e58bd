import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, RADII } from '../../constants/layout';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { useColors } from '../ui/ThemeProvider';
import { Disclosure } from './Disclosure';
import { Prose } from './Prose';
import { useLecturePlayback, type PlaybackStatus } from './useLecturePlayback';

const STATUS_LABELS: Record<PlaybackStatus, string> = {
  idle: 'Listen to the lecture',
  playing: 'Lecture playing',
  paused: 'Lecture paused',
  finished: 'Listen again',
  failed: 'Listen to the lecture',
};

export function LecturePlayer({ lecture }: { lecture: string }): ReactElement {
  const colors = useColors();
  const { status, spokenFraction, play, pause } = useLecturePlayback(lecture);
  const isPlaying = status === 'playing';
  return (
    <View style={styles.lecture}>
      <View style={[styles.player, { backgroundColor: colors.primaryTint }]}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause lecture' : 'Play lecture'}
          color="onPrimary"
          fill="primary"
          onPress={isPlaying ? pause : play}
        />
        <View style={styles.progress}>
          <Text variant="label">{STATUS_LABELS[status]}</Text>
          <ProgressBar fraction={spokenFraction} height={6} trackColor="surface" />
        </View>
      </View>
      {status === 'failed' && (
        <Notice
          tone="warning"
          icon="volume-x"
          message="Your phone could not play the lecture. Try again, or read the transcript."
        />
      )}
      <Disclosure contentName="transcript">
        <Prose text={lecture} />
      </Disclosure>
    </View>
  );
}

const styles = StyleSheet.create({
  lecture: { gap: 8 },
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: GAP,
    borderRadius: RADII.button,
  },
  progress: { flex: 1, gap: 6 },
});
