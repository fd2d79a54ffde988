import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { LossList } from '../../components/LossList';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { splitAtPhrases } from '../../domain/coach/boldPhrases';
import type { AnswerDetails, CoachMessage } from '../../domain/schemas/coachMessage';
import { formatDate } from '../../locales/format';
import { bubbleStyles } from './bubbleStyles';

function Paragraph({ text, boldPhrases = [] }: { text: string; boldPhrases?: readonly string[] }) {
  return (
    <Text selectable>
      {splitAtPhrases(text, boldPhrases).map((span, index) =>
        span.isBold ? (
          <Text key={index} weight="bold">
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

function Attribution({ source, author }: Pick<AnswerDetails, 'source' | 'author'>) {
  const { t } = useTranslation();
  if (source === null && author === 'engine') {
    return null;
  }
  return (
    <Row wrap gap="sm">
      {source && (
        <Badge
          color="softText"
          label={t(source.name ? 'coach.message.source' : 'coach.message.unnamedSource', {
            name: source.name,
            date: formatDate(source.date, 'date'),
          })}
        />
      )}
      {author === 'model' && <Badge color="softText" label={t('coach.message.model')} />}
    </Row>
  );
}

export function AnswerBubble({ message: { text, details } }: { message: CoachMessage }) {
  const [finding = '', ...laterParagraphs] = text.split(/\n{2,}/);
  const losses = (details?.bars ?? []).map(({ segmentIndex, deltaSec }) => ({
    segmentIndex,
    lossSec: deltaSec,
  }));
  return (
    <Column gap="md" style={bubbleStyles.answer}>
      <Paragraph text={finding} boldPhrases={details?.boldPhrases} />
      {losses.length > 0 && <LossList losses={losses} />}
      {laterParagraphs.map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} boldPhrases={details?.boldPhrases} />
      ))}
      {details && <Attribution source={details.source} author={details.author} />}
    </Column>
  );
}
