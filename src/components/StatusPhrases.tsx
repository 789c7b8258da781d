import { Fragment } from 'react';

import { Text } from './Text';

export interface StatusPhrase {
  text: string;
  tone: 'neutral' | 'alarm' | 'fault';
}

/** Short phrases for a row's subtitle, each in the colour of its state. */
export function StatusPhrases(props: { phrases: readonly StatusPhrase[]; separator: string }) {
  return props.phrases.map(({ text, tone }, index) => (
    <Fragment key={text}>
      {index > 0 && props.separator}
      <Text color={tone === 'neutral' ? 'textMuted' : tone}>{text}</Text>
    </Fragment>
  ));
}
