import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { LargeTitle } from '../../components/LargeTitle';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getItem } from '../../domain/getItem';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useStores } from '../../hooks/useStores';
import { AthleteStep } from './AthleteStep';
import { DivisionStep } from './DivisionStep';
import { GoalStep } from './GoalStep';
import { StepProgress } from './StepProgress';

const STEPS = [
  { name: 'athlete', Fields: AthleteStep, fieldNames: ['sex', 'birthYear'] },
  { name: 'division', Fields: DivisionStep, fieldNames: ['division'] },
  { name: 'goal', Fields: GoalStep, fieldNames: ['raceDate', 'targetSec'] },
] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { profile } = useStores();
  const form = useProfileForm(null);
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Fields, fieldNames } = getItem(STEPS, stepIndex);
  const isLastStep = stepIndex === STEPS.length - 1;

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useHardwareBack(showPreviousStep, stepIndex > 0);

  // The navigator leaves this screen as soon as the profile exists.
  const submitStep = useAsyncAction(async () => {
    if (isLastStep) {
      await form.handleSubmit(profile.createProfile)();
    } else if (await form.trigger(fieldNames, { shouldFocus: true, shouldTouch: true })) {
      Keyboard.dismiss();
      setStepIndex(stepIndex + 1);
    }
  });

  return (
    <Screen
      key={name}
      header={
        <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} onBack={showPreviousStep} />
      }
      footer={
        <>
          {submitStep.hasFailed && <Notice accent="alert" message={t('common.saveFailed')} />}
          <Button
            label={t(isLastStep ? 'onboarding.finish' : 'common.continue')}
            onPress={() => submitStep.run()}
          />
        </>
      }
    >
      <LargeTitle
        title={t(`onboarding.${name}.title`)}
        subtitle={t(`onboarding.${name}.subtitle`)}
      />
      <Fields control={form.control} />
    </Screen>
  );
}
