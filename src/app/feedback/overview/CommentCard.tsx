import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionalText } from '../../../components/DirectionalText';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import type { ColorName } from '../../../constants/colors';
import { detectTextDirection } from '../../../domain/text/detectTextDirection';

interface CommentCardProps {
  title: string;
  comments: string[];
  bulletIcon: IconName;
  bulletColor: ColorName;
}

export function CommentCard({
  title,
  comments,
  bulletIcon,
  bulletColor,
}: CommentCardProps): ReactElement | null {
  if (comments.length === 0) return null;
  return (
    <Card>
      <SectionHeading title={title} />
      {comments.map((comment, index) => (
        <View
          key={index}
          style={[styles.row, detectTextDirection(comment) === 'rtl' && styles.reversed]}
        >
          <View style={styles.bullet}>
            <Icon name={bulletIcon} size={18} color={bulletColor} />
          </View>
          <DirectionalText text={comment} style={styles.comment} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  reversed: { flexDirection: 'row-reverse' },
  bullet: { paddingTop: 2 },
  comment: { flex: 1 },
});
