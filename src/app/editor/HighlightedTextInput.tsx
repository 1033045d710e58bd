import {
  createContext,
  createElement,
  memo,
  use,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Text, TextInput, type TextInputProps, type TextStyle } from 'react-native';

export interface StyledSpan {
  text: string;
  style?: TextStyle;
}

export interface HighlightedTextInputProps extends Omit<
  TextInputProps,
  'value' | 'selection' | 'children'
> {
  /** They must concatenate to the latest text, or the input loses keystrokes. */
  spans: StyledSpan[];
}

/** The style is passed as separate props, so that `memo` compares it by value. */
const MarkedText = memo(function MarkedText({
  text,
  ...style
}: { text: string } & TextStyle): ReactElement {
  return <Text style={style}>{text}</Text>;
});

export function renderSpans(spans: StyledSpan[]): ReactNode {
  return spans.map(({ text, style }, index) =>
    style ? <MarkedText key={index} text={text} {...style} /> : text,
  );
}

function NativeHighlightedTextInput({ spans, ...props }: HighlightedTextInputProps): ReactElement {
  return (
    <TextInput {...props}>
      <Text>{renderSpans(spans)}</Text>
    </TextInput>
  );
}

/** An entry point can provide another implementation. */
export const HighlightedTextInputContext = createContext<ComponentType<HighlightedTextInputProps>>(
  NativeHighlightedTextInput,
);

export function HighlightedTextInput(props: HighlightedTextInputProps): ReactElement {
  return createElement(use(HighlightedTextInputContext), props);
}
