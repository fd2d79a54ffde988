import { account } from './account';
import { coach } from './coach';
import { common } from './common';
import { finish } from './finish';
import { history } from './history';
import { home } from './home';
import { legal } from './legal';
import { liveRace } from './liveRace';
import { logRace } from './logRace';
import { onboarding } from './onboarding';
import { plan } from './plan';
import { predictor } from './predictor';
import { raceDetail } from './raceDetail';
import { raceSetup } from './raceSetup';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { sensors } from './sensors';
import { settings } from './settings';
import { share } from './share';
import { subscription } from './subscription';
import { watch } from './watch';
import { workout } from './workout';

export const en = {
  account,
  coach,
  common,
  finish,
  history,
  home,
  legal,
  liveRace,
  logRace,
  onboarding,
  plan,
  predictor,
  raceDetail,
  raceSetup,
  recovery,
  reminders,
  sensors,
  settings,
  share,
  subscription,
  watch,
  workout,
};
