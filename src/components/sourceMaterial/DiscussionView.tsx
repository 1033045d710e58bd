import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, GAP } from '../../constants/layout';
import type { SourceMaterialOf } from '../../domain/sourceMaterial';
import { Chip } from '../ui/Chip';
import { useColors } from '../ui/ThemeProvider';
import { Prose } from './Prose';

interface DiscussionViewProps {
  discussion: SourceMaterialOf<'discussion'>;
}

export function DiscussionView({ discussion }: DiscussionViewProps): ReactElement {
  const colors = useColors();
  const replyStyle = [styles.reply, { borderLeftColor: colors.border }];
  return (
    <View style={styles.posts}>
      {discussion.posts.map(({ author, text }, index) => {
        const isReply = index > 0;
        return (
          <View key={index} style={[styles.post, isReply && replyStyle]}>
            <View style={styles.author}>
              <Chip
                label={author}
                icon={isReply ? 'user' : 'book-open'}
                tone={isReply ? 'info' : 'primary'}
              />
            </View>
            <Prose text={text} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  posts: { gap: CARD_PADDING },
  post: { gap: 6 },
  reply: { paddingLeft: GAP, borderLeftWidth: 2 },
  author: { flexDirection: 'row' },
});
