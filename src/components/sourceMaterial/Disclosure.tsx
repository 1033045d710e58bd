import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/Button';

interface DisclosureProps {
  /** Completes the labels "Show …" and "Hide …". */
  contentName: string;
  children: ReactNode;
}

export function Disclosure({ contentName, children }: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Button
        label={`${isExpanded ? 'Hide' : 'Show'} ${contentName}`}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        variant="text"
        isCompact
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </View>
  );
}
