import { Redirect, router, useFocusEffect } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AccountContext, useRuntime, useUser } from '../../runtime';
import { NameStep } from './NameForm';

const showMap = () => router.dismissTo('/');

/** Unlike a redirect, it returns to the map that is there and mounts no second one. */
export function BackToMap() {
  useFocusEffect(showMap);
  return null;
}

function Named({ children }: { children: ReactNode }) {
  return useUser().displayName === null ? <NameStep /> : children;
}

/** Shows a screen only to a user who has signed in and chosen a name. */
export function SignedIn({ children }: { children: ReactNode }) {
  const account = use(AccountContext);
  const isRestored = useStore(useRuntime().session.store, (session) => session.isRestored);
  if (account) return <Named key={account.token}>{children}</Named>;
  return isRestored ? <Redirect href="/sign-in" /> : null;
}
