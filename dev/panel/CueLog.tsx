import { useEffect, useState } from 'react';

import { Column } from '../../src/components/Stack';
import { Text } from '../../src/components/Text';
import type { DevPhone } from '../createDevPhone';

const VISIBLE_LINE_COUNT = 6;

/** Lists what the preview cannot play or open: haptics, speech and links. Newest first. */
export function CueLog({ services: { haptics, speaker, links } }: Pick<DevPhone, 'services'>) {
  const [lines, setLines] = useState<string[]>([]);
  useEffect(() => {
    const addLine = (line: string) =>
      setLines(previous => [line, ...previous].slice(0, VISIBLE_LINE_COUNT));
    const subscriptions = [
      haptics.subscribe(pattern => addLine(`Haptic: ${pattern}`)),
      speaker.subscribe(text => addLine(`Speech: ${text}`)),
      links.subscribe(url => addLine(`Link: ${url}`)),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [haptics, speaker, links]);

  return (
    <Column gap="xs">
      <Text variant="label" color="secondaryText">
        Cues
      </Text>
      <Text variant="caption" color="softText">
        {lines.join('\n') || 'None yet'}
      </Text>
    </Column>
  );
}
