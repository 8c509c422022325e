import { router } from 'expo-router';
import { Button, touch } from '../../ui';

export const sell = (): void => router.push('/sell');

export const SellButton = () => (
  <Button label="+ Sell" style={{ minHeight: touch.rest }} onPress={sell} />
);
