import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getMarkStyle } from '../../components/markStyle';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconSquare } from '../../components/ui/IconSquare';
import { ScoreRing } from '../../components/ui/ScoreRing';
import { Text } from '../../components/ui/Text';
import { LIGHT_COLORS, type Tone } from '../../constants/colors';
import { Handwriting } from './Handwriting';

const RULED_LINES = 'M14 40h222M14 72h222M14 104h222';
const SCAN_CORNERS =
  'M3 26V13Q3 3 13 3h13M224 3h13q10 0 10 10v13M247 104v13q0 10-10 10h-13M26 127H13q-10 0-10-10v-13';
const PROGRESS_LINE = 'M4 96L44 88L84 92L124 62L164 54L204 34L240 12';

export function FeedbackPicture(): ReactElement {
  return (
    <>
      <Card style={styles.page}>
        <Text variant="essay" allowFontScaling={false}>
          Many students <Mark tone="warning" text="believes" /> that{'\n'}
          travel is a <Mark tone="violet" text="very good" /> way{'\n'}
          to <Mark tone="danger" text="recieve" /> a broader{'\n'}
          education.
        </Text>
      </Card>
      <Card style={styles.callout}>
        <ScoreRing score={78} size={76} />
        <CalloutText title="Band 7.0" detail="Up 9 points" />
      </Card>
    </>
  );
}

export function ScanPicture(): ReactElement {
  return (
    <>
      <Card style={styles.page}>
        <Svg width={250} height={144} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={RULED_LINES} stroke={LIGHT_COLORS.border} />
          <Handwriting text="learning a language" x={14} baselineY={38} />
          <Handwriting text="let me imagine" x={14} baselineY={70} />
          <Handwriting text="another home" x={14} baselineY={102} />
          <Path d={SCAN_CORNERS} stroke={LIGHT_COLORS.accent} strokeWidth={4} />
        </Svg>
      </Card>
      <IconCallout icon="camera" title="Page scanned" detail="Ready to edit" />
    </>
  );
}

export function PracticePicture(): ReactElement {
  return (
    <>
      <Card style={styles.page}>
        <Text variant="heading" allowFontScaling={false}>
          Scores over time
        </Text>
        <Svg width={250} height={104} strokeLinecap="round" strokeLinejoin="round">
          <Path d={`${PROGRESS_LINE}V104H4z`} fill={LIGHT_COLORS.primaryTint} />
          <Path d={PROGRESS_LINE} fill="none" stroke={LIGHT_COLORS.accent} strokeWidth={4} />
          <Circle
            cx={240}
            cy={12}
            r={6}
            fill={LIGHT_COLORS.surface}
            stroke={LIGHT_COLORS.accent}
            strokeWidth={4}
          />
        </Svg>
      </Card>
      <IconCallout icon="unlock" title="Task unlocked" detail="Describe a bar chart" />
    </>
  );
}

function Mark({ tone, text }: { tone: Tone; text: string }): ReactElement {
  return (
    <Text variant="essay" allowFontScaling={false} style={getMarkStyle(LIGHT_COLORS, tone)}>
      {text}
    </Text>
  );
}

interface CalloutTextProps {
  title: string;
  detail: string;
}

function IconCallout({ icon, ...text }: CalloutTextProps & { icon: IconName }): ReactElement {
  return (
    <Card style={styles.callout}>
      <IconSquare icon={icon} isFilled />
      <CalloutText {...text} />
    </Card>
  );
}

function CalloutText({ title, detail }: CalloutTextProps): ReactElement {
  return (
    <View>
      <Text variant="heading" allowFontScaling={false}>
        {title}
      </Text>
      <Text variant="chip" color="primary" allowFontScaling={false}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: 296, minHeight: 176, padding: 22, transform: [{ rotate: '-3deg' }] },
  callout: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -40,
    padding: 14,
    boxShadow: `0 10px 24px ${LIGHT_COLORS.gradientShade}`,
    transform: [{ rotate: '3deg' }],
  },
});
