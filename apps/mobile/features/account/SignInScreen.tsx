import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LinkStep } from './LinkStep';
import { BackToMap } from './SignedIn';
import { NO_LINK, readSignInLink } from './signInLink';
import { TownStep } from './TownStep';

type StepName = 'email' | 'code' | 'town';

export function SignInScreen() {
  const { isRestored, account, serverUrl, endedByServer } = useStore(useRuntime().session.store);
  const link = readSignInLink(useLocalSearchParams<Record<string, string>>());
  const [step, setStep] = useState<StepName>('email');
  const [email, setEmail] = useState(link?.email ?? '');

  const goTo = (next: StepName) => (typed: string) => {
    setEmail(typed);
    setStep(next);
  };

  if (!isRestored) return null;
  if (link) return <LinkStep link={link} onDone={() => router.setParams(NO_LINK)} />;
  if (account) return <BackToMap />;
  if (step === 'town' || serverUrl === null) {
    return <TownStep serverUrl={serverUrl} onDone={() => setStep('email')} />;
  }
  if (step === 'code') return <CodeStep email={email} onBack={() => setStep('email')} />;

  const lost = endedByServer?.hadUnsentWrites ? " What hadn't been sent yet was discarded." : '';
  return (
    <EmailStep
      email={email}
      notice={endedByServer && `You were signed out.${lost}`}
      onSent={goTo('code')}
      onChangeTown={goTo('town')}
    />
  );
}
