import { Card } from '../../components/Card';
import { SegmentIcon } from '../../components/SegmentIcon';
import { Row } from '../../components/Stack';
import { TimelineBar } from '../../components/TimelineBar';
import { COURSE, listSegmentIndexes } from '../../domain/course/course';

const WEIGHTS = { run: 5, transition: 1, station: 4 };
const PARTS = COURSE.map(({ kind }) => ({ color: kind, weight: WEIGHTS[kind] }));

/** A picture of the course: its 24 segments above the 8 stations. */
export function CourseCard() {
  return (
    <Card aria-hidden gap="md">
      <TimelineBar parts={PARTS} height={16} />
      <Row justify="space-between">
        {listSegmentIndexes('station').map(segmentIndex => (
          <SegmentIcon key={segmentIndex} segmentIndex={segmentIndex} size={26} />
        ))}
      </Row>
    </Card>
  );
}
