import { endpoints } from '@driver-alert/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../runtime';
import { Button, Column, FormTextField, showFailure, showToast } from '../../ui';
import { Step, Submit } from './Step';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { session } = useRuntime();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(endpoints.verifyCode.body),
    defaultValues: { email, code: '' },
  });
  const signIn = useMutation({ mutationFn: session.signIn });
  const resend = useMutation({
    mutationFn: session.requestCode,
    onSuccess() {
      reset();
      signIn.reset();
      showToast('A new code is on its way');
    },
    onError: (error) => showFailure('No new code was sent', error),
  });
  const submit = () => void handleSubmit((form) => signIn.mutate(form))();

  return (
    <Step
      title="Check your mail"
      lead={`Enter the code that we sent to ${email}, or open the link beside it.`}
    >
      <FormTextField
        control={control}
        name="code"
        label="Code"
        autoFocus
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        style={{ fontSize: 24, fontWeight: '600', letterSpacing: 4 }}
      />
      <Submit label="Sign in" request={signIn} onPress={submit} />
      <Column>
        <Button
          label="Send a new code"
          kind="plain"
          busy={resend.isPending}
          onPress={() => resend.mutate(email)}
        />
        <Button label="Use another address" kind="plain" onPress={onBack} />
      </Column>
    </Step>
  );
}
