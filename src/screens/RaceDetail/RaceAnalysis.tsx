import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { UpgradeCard } from '../../components/UpgradeCard';
import { buildSplitRows } from '../../domain/analysis/splitRows';
import type { Race } from '../../domain/schemas/race';
import { useAccess } from '../../hooks/useAccess';
import { BenchmarksTab } from './BenchmarksTab';
import { NoSplitsCard } from './NoSplitsCard';
import { PercentileCard } from './PercentileCard';
import { ResultCard } from './ResultCard';
import { SplitTable } from './SplitTable';
import { WeaknessesTab } from './WeaknessesTab';

const TABS = ['splits', 'weaknesses', 'benchmarks'] as const;

export function RaceAnalysis({ race, races }: { race: Race; races: readonly Race[] }) {
  const { t } = useTranslation();
  const access = useAccess();
  const [tab, setTab] = useState<(typeof TABS)[number]>('splits');
  const splitRows = useMemo(() => buildSplitRows(races, race), [races, race]);
  const resultCard = <ResultCard race={race} races={races} splitRows={splitRows} />;

  if (splitRows.length === 0) {
    return (
      <>
        {resultCard}
        {access.benchmarks && <PercentileCard race={race} />}
        <NoSplitsCard raceId={race.id} />
        {!access.benchmarks && <UpgradeCard feature="benchmarks" />}
      </>
    );
  }

  return (
    <>
      {resultCard}
      <SegmentedControl
        label={t('raceDetail.tabs.label')}
        options={TABS.map(value => ({ value, label: t(`raceDetail.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'splits' && <SplitTable rows={splitRows} />}
      {tab !== 'splits' && !access.benchmarks && <UpgradeCard feature="benchmarks" />}
      {tab === 'weaknesses' && access.benchmarks && <WeaknessesTab race={race} />}
      {tab === 'benchmarks' && access.benchmarks && <BenchmarksTab race={race} />}
    </>
  );
}
