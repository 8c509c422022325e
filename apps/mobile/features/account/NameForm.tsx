import { displayNameSchema } from '@driver-alert/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount, useUser } from '../../runtime';
import { Button, FormTextField } from '../../ui';
import { Step } from './Step';

const formSchema = z.object({ displayName: displayNameSchema });

export function NameForm({ action, onSaved }: { action: string; onSaved?: () => void }) {
  const { preferences } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: useUser().displayName ?? '' },
  });
  const submit = () =>
    void handleSubmit((form) => {
      preferences.update(form);
      onSaved?.();
    })();

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        autoFocus
        autoComplete="nickname"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={action} onPress={submit} />
    </>
  );
}

export function NameStep() {
  return (
    <Step
      title="Choose a name"
      lead="Buyers and sellers will see it. Your road reports never show it."
    >
      <NameForm action="Continue" />
    </Step>
  );
}
