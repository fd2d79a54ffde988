import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { PairedSensor } from './PairedSensor';
import { SensorSearch } from './SensorSearch';

export function HeartRateSensorScreen() {
  const { sensors } = useStores();
  const pairedSensor = useStore(sensors.state, state => state.pairedSensor);

  useEffect(() => sensors.startPreview(), [sensors]);

  return pairedSensor ? <PairedSensor sensor={pairedSensor} /> : <SensorSearch />;
}
