import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import '@/locales/i18n';

const schema = z.object({ name: z.string().max(200, 'validation.nameTooLong') });
const LONG_NAME = 'x'.repeat(201);

function NameForm() {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { name: '' } });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <Button label="Save" onPress={handleSubmit(jest.fn())} />
    </>
  );
}

function submitName(name: string) {
  render(<NameForm />);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('translates the message key of the schema', async () => {
  submitName(LONG_NAME);

  expect(await screen.findByRole('alert', { name: 'Use at most 200 characters.' })).toBeOnTheScreen();
});

test('keeps the text that was refused', async () => {
  submitName(LONG_NAME);
  await screen.findByRole('alert');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(LONG_NAME);
});
