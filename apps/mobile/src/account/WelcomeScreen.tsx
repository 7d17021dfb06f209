import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useState } from 'react';
import type { StackParams } from '../shell/screens';
import { useAccount, useProfile } from './accountStore';
import { Onboarding } from './Onboarding';
import { SignIn } from './SignIn';
import { takeWaitingAction } from './welcomeFlow';

/** Sign-in and then, for a new account, onboarding. It leaves by itself when the driver is through both. */
export function WelcomeScreen({ navigation }: NativeStackScreenProps<StackParams, 'Welcome'>): ReactNode {
  const profile = useProfile();
  const [reason] = useState(() => useAccount.getState().welcomeFor ?? ('action' as const));
  const isThrough = profile?.onboarded;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        useAccount.setState({ welcomeFor: null });
        takeWaitingAction();
      }),
    [navigation],
  );

  useEffect(() => {
    if (!isThrough) return;
    const action = takeWaitingAction();
    navigation.goBack();
    action?.();
  }, [isThrough, navigation]);

  if (isThrough) return null;
  return profile ? <Onboarding /> : <SignIn reason={reason} onSkip={navigation.goBack} />;
}
