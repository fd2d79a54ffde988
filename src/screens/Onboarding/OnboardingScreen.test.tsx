import { screen } from '@testing-library/react-native';

import { pressControl, readStoredRecords, renderApp, typeText } from '../../../test/renderApp';

async function answerAthleteStep(birthYear = '1994') {
  const services = await renderApp(null);
  await pressControl('Female', 'radio');
  await typeText('Birth year', birthYear);
  await pressControl('Continue');
  return services;
}

async function openGoalStep() {
  const services = await answerAthleteStep();
  await pressControl('Continue');
  return services;
}

it('stores the answers as the profile', async () => {
  const services = await answerAthleteStep();
  await pressControl(/Doubles/, 'radio');
  await pressControl('Mixed', 'radio');
  await pressControl('Continue');
  await pressControl(/Race date/);
  await pressControl('Saturday, 30 January 2027');
  await typeText('Target time', '130');
  await pressControl('Get started');
  expect((await readStoredRecords(services)).profile).toMatchObject({
    sex: 'female',
    birthYear: 1994,
    division: 'doubles',
    teamType: 'mixed',
    raceDate: '2027-01-30',
    targetSec: 5400,
  });
});

it('leads to Home without a race date or target', async () => {
  await openGoalStep();
  await pressControl('Get started');
  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

it.each(['94', '2024', ''])('refuses the birth year %p at its field', async birthYear => {
  await answerAthleteStep(birthYear);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a year from 1927 to 2011.');
});

it('refuses a past race date at its field', async () => {
  await openGoalStep();
  await pressControl(/Race date/);
  await pressControl('Sunday, 10 January 2027');
  expect(screen.getByRole('alert')).toHaveTextContent(/That date has passed/);
});

it('refuses a target over 4 hours at its field', async () => {
  await openGoalStep();
  await typeText('Target time', '4:30:00');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a time from 40:00 to 4:00:00.');
});

it('keeps the answers when the save fails', async () => {
  const services = await openGoalStep();
  await typeText('Target time', '130');
  services.keyValueStore.setFailure('write');
  await pressControl('Get started');
  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t save/);
  expect(screen.getByLabelText('Target time')).toHaveDisplayValue('130');
});
