import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import { useRuntime } from '../../runtime';
import { Button, FormTextField, showToast } from '../../ui';
import { hostOf, serverUrlSchema } from './signInLink';
import { Step, Submit } from './Step';

const formSchema = z.object({ address: serverUrlSchema });

export function TownStep({ serverUrl, onDone }: { serverUrl: string | null; onDone: () => void }) {
  const { session } = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: '' },
  });
  const connect = useMutation({
    async mutationFn(address: string) {
      // Each town serves its own web app, and a page may talk only to the server that it came from.
      if (Platform.OS === 'web') await Linking.openURL(address);
      else showToast(`Connected to ${await session.chooseServer(address)}`);
    },
    onSuccess: onDone,
  });
  const submit = () => void handleSubmit(({ address }) => connect.mutate(address))();

  return (
    <Step
      title="Your town"
      lead="Each town runs its own server. Enter the address that yours has published."
    >
      <FormTextField
        control={control}
        name="address"
        label="Server address"
        placeholder="drive.example.org"
        hint={serverUrl === null ? undefined : `Now set to ${hostOf(serverUrl)}`}
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Submit label="Connect" request={connect} onPress={submit} />
      {serverUrl !== null && <Button label="Cancel" kind="plain" onPress={onDone} />}
    </Step>
  );
}
