import { useMutation } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime';
import { Banner, Button } from '../../ui';
import { appLink, hostOf, type SignInLink } from './signInLink';
import { Step, Submit } from './Step';

/** The code is spent by a tap, never by loading the page: mail scanners open links too. */
export function LinkStep({ link, onDone }: { link: SignInLink; onDone: () => void }) {
  const { session } = useRuntime();
  const serverUrl = useStore(session.store, (state) => state.serverUrl);
  const { email, code, server = serverUrl } = link;
  const otherServer = server === serverUrl ? null : server;

  const signIn = useMutation({
    mutationFn: () => session.signIn({ email, code, serverUrl: otherServer ?? undefined }),
    onSuccess: onDone,
  });

  return (
    <Step title="Sign in" lead={`This link signs you in as ${email}.`}>
      {otherServer !== null && (
        <Banner
          tone="warning"
          text={`It switches the app to the server at ${hostOf(otherServer)}. Go on only if that is your town's.`}
        />
      )}
      <Submit
        label={otherServer === null ? 'Sign in here' : 'Switch server and sign in'}
        request={signIn}
        onPress={() => signIn.mutate()}
      />
      {Platform.OS === 'web' && server !== null && (
        <Button
          label="Open in the app"
          kind="secondary"
          onPress={() => void Linking.openURL(appLink({ email, code, server }))}
        />
      )}
      <Button label="Cancel" kind="plain" onPress={onDone} />
    </Step>
  );
}
