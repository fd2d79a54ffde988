import { screen } from '@testing-library/react-native';

import { buildRace, buildRaces } from '../../../dev/samples/sampleRecords';
import type { Athlete } from '../../../dev/samples/seedAthlete';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getFinishDistribution } from '../../domain/population/finishTimes';
import { formatDuration } from '../../domain/time/formatDuration';

/** The cohort of the default sample profile. */
const MEDIAN_SEC = getFinishDistribution({ division: 'open', sex: 'male', ageYears: 33 }).p50Sec;

async function openPredictor(athlete: Athlete = {}) {
  await renderApp(athlete);
  await pressControl(/^Predictor/);
}

describe('Predictor', () => {
  it('acceptance 1: a guest with no races sees a population estimate with a ±12% range', async () => {
    const range = `${formatDuration(MEDIAN_SEC * 0.88)} to ${formatDuration(MEDIAN_SEC * 1.12)}`;

    await openPredictor();

    expect(screen.getByText('Population estimate · Open')).toBeOnTheScreen();
    expect(screen.getByText(formatDuration(MEDIAN_SEC))).toBeOnTheScreen();
    expect(screen.getByText(`Typical range (±12%) ${range}`)).toBeOnTheScreen();
  });

  it('names the wider cohort that stands in for a sparse age group', async () => {
    await openPredictor({ profile: { birthYear: 1950 } });

    expect(screen.getByText(/^Men 65\+ · \d+ results$/)).toBeOnTheScreen();
  });

  it('shows a free athlete with races the population estimate and an upgrade', async () => {
    await openPredictor({ races: buildRaces(2) });

    expect(screen.getByText('Population estimate · Open')).toBeOnTheScreen();
    expect(screen.getByText('Get your own prediction')).toBeOnTheScreen();
  });

  it('shows a subscriber an 80% range from their races', async () => {
    await openPredictor({ races: buildRaces(4), isSubscriber: true });

    expect(screen.getByText('Personal · from your 4 Open races')).toBeOnTheScreen();
    expect(screen.getByText(/^80% range/)).toBeOnTheScreen();
  });

  it('says how far an ambitious target is from the prediction', async () => {
    await openPredictor({ profile: { targetSec: MEDIAN_SEC - 900 } });

    expect(screen.getByRole('button', { name: 'Your target is ambitious' })).toHaveTextContent(
      /You need to find 15:00/,
    );
  });

  it('opens Race Setup with the target', async () => {
    await openPredictor({ profile: { targetSec: 5000 } });

    await pressControl('Build splits for 1:23:20');

    expect(screen.getByLabelText('Target time')).toHaveDisplayValue('1:23:20');
  });
});

describe('the predictor card on Home', () => {
  it('is locked for a free athlete', async () => {
    await renderApp({ races: [buildRace()] });

    expect(screen.getByRole('button', { name: 'Predictor' })).toHaveTextContent(/Locked/);
  });

  it('shows a subscriber the verdict', async () => {
    await renderApp({ profile: { targetSec: 7200 }, races: [buildRace()], isSubscriber: true });

    expect(screen.getByRole('button', { name: 'Predictor' })).toHaveTextContent(/Comfortable/);
  });
});
