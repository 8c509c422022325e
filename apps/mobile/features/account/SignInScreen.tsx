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

export function SignInScreen() {
  const { session } = useRuntime();
  const { isRestored, account, serverUrl, endedByServer } = useStore(session.store);
  const { sentTo } = useStore(session.awaitedCode);
  const link = readSignInLink(useLocalSearchParams<Record<string, string>>());
  const [isChoosingTown, setIsChoosingTown] = useState(false);
  const [email, setEmail] = useState(link?.email ?? '');

  function changeTown(typed: string) {
    setEmail(typed);
    setIsChoosingTown(true);
  }

  function changeAddress(typed: string) {
    setEmail(typed);
    session.stopAwaitingCode();
  }

  if (!isRestored) return null;
  if (link) return <LinkStep link={link} onDone={() => router.setParams(NO_LINK)} />;
  if (account) return <BackToMap />;
  if (isChoosingTown || serverUrl === null) {
    return <TownStep serverUrl={serverUrl} onDone={() => setIsChoosingTown(false)} />;
  }
  if (sentTo !== null) return <CodeStep email={sentTo} onBack={() => changeAddress(sentTo)} />;

  const lost = endedByServer?.hadUnsentWrites ? " What hadn't been sent yet was discarded." : '';
  return (
    <EmailStep
      email={email}
      notice={endedByServer && `You were signed out.${lost}`}
      onChangeTown={changeTown}
    />
  );
}
