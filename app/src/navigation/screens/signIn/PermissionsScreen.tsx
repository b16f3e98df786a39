import type {ReactNode} from 'react';
import {useDispatch} from 'react-redux';

import {Button} from '../../../components/buttons/Button';
import type {IconName} from '../../../components/icons/Icon';
import {FieldError} from '../../../components/input/FieldError';
import {useServices} from '../../../contexts/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {type FirstRunPermission, advanceFirstRun} from '../../../permissions/firstRun';
import {firstRunAdvanced} from '../../../redux/accountSlice';
import {FirstRunPage} from './components/FirstRunPage';
import {Halo} from './components/Halo';
import {StepDots} from './components/StepDots';

interface Page {
  step: number;
  icon: IconName;
  title: string;
  explanation: string;
  allow: string;
}

const STEP_COUNT = 3;

const PAGES: Record<FirstRunPermission, Page> = {
  notifications: {
    step: 1,
    icon: 'notifications',
    title: 'Know when you are needed',
    explanation:
      'Earshot tells you of messages, calls and emergencies while your phone is in your pocket.',
    allow: 'Allow notifications',
  },
  microphone: {
    step: 2,
    icon: 'mic',
    title: 'Let your team hear you',
    explanation:
      'Earshot uses the microphone only in a call, or while you hold Talk or record a voice note.',
    allow: 'Allow microphone',
  },
  location: {
    step: 3,
    icon: 'location',
    title: 'Show where you are',
    explanation:
      'Colleagues see you on the map only when you choose to share, and for as long as you choose.',
    allow: 'Allow location',
  },
  backgroundLocation: {
    step: 3,
    icon: 'navigate',
    title: 'Keep sharing on the move',
    explanation:
      'This is optional. While you share your location, Earshot can keep it up to date even when the app is closed or not in use.',
    allow: 'Allow all the time',
  },
};

interface PermissionsScreenProps {
  kind: FirstRunPermission;
}

export function PermissionsScreen({kind}: PermissionsScreenProps): ReactNode {
  const dispatch = useDispatch();
  const services = useServices();
  const {step, icon, title, explanation, allow} = PAGES[kind];

  const answer = useAction(async (choice: 'allow' | 'skip') => {
    if (choice === 'allow') {
      await services.permissions.request(kind);
    }
    dispatch(firstRunAdvanced(await advanceFirstRun(services, kind)));
  });

  return (
    <FirstRunPage
      ground="creamGround"
      header={<StepDots step={step} count={STEP_COUNT} />}
      picture={<Halo icon={icon} />}
      title={title}
      explanation={explanation}
      footer={
        <>
          <FieldError message={answer.error} />
          <Button label={allow} disabled={answer.isBusy} onPress={() => answer.run('allow')} />
          <Button
            label="Skip"
            look="plain"
            disabled={answer.isBusy}
            onPress={() => answer.run('skip')}
          />
        </>
      }
    />
  );
}
