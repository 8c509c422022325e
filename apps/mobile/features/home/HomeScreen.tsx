import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { HazardPins, NoHazardsNote, ReportButton } from '../hazards';
import { closeMapSheet, HomeMap, RecentreButton, useMapSheet } from '../map';
import { LocationBanner } from '../permissions';
import { Dock } from './Dock';
import { HomeLayout } from './HomeLayout';
import { LayerChips } from './LayerChips';
import { SearchPill } from './SearchPill';
import { StatusBanners } from './StatusBanners';

/** Android's Back closes an open sheet before it leaves the app. */
function useBackClosesSheet(hasSheet: boolean) {
  useFocusEffect(
    useCallback(() => {
      if (!hasSheet || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeMapSheet();
        return true;
      });
      return () => subscription.remove();
    }, [hasSheet]),
  );
}

/** Each feature puts its own components into the slots, and each decides when it shows. */
export function HomeScreen() {
  const sheet = useMapSheet();
  useBackClosesSheet(sheet !== null);
  return (
    <HomeLayout
      map={
        <HomeMap>
          <HazardPins />
        </HomeMap>
      }
      top={
        <>
          <SearchPill />
          <LayerChips />
        </>
      }
      banners={
        <>
          <StatusBanners />
          <LocationBanner />
          <NoHazardsNote />
        </>
      }
      right={<RecentreButton />}
      controls={
        <>
          <ReportButton />
        </>
      }
      bottom={<Dock />}
      sheet={sheet}
    />
  );
}
