import { router } from 'expo-router';
import { Button, touch } from '../../ui';

export const SellButton = () => (
  <Button label="+ Sell" style={{ minHeight: touch.rest }} onPress={() => router.push('/sell')} />
);
