import { endpoints } from '@driver-alert/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../runtime';
import { Banner, Button, FormTextField } from '../../ui';
import { Step, Submit } from './Step';
import { WelcomePicture } from './WelcomePicture';

interface EmailStepProps {
  email: string;
  notice: string | null;
  onChangeTown: (email: string) => void;
}

export function EmailStep({ email, notice, onChangeTown }: EmailStepProps) {
  const { session } = useRuntime();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(endpoints.requestLink.body),
    defaultValues: { email },
  });
  const request = useMutation({ mutationFn: session.requestCode });
  const submit = () => void handleSubmit((form) => request.mutate(form.email))();

  return (
    <Step
      picture={<WelcomePicture />}
      title="Driver Alert"
      lead="Know what's on the road ahead, from the drivers just in front of you."
    >
      {notice !== null && <Banner text={notice} tone="warning" />}
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Submit label="Send me a code" request={request} onPress={submit} />
      <Button
        label="Use another town"
        kind="plain"
        onPress={() => onChangeTown(getValues().email)}
      />
    </Step>
  );
}
