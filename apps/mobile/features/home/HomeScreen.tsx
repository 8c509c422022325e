import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { shieldLastTap } from '../../ui';
import { AlertBanner, AlertsSwitch } from '../alerts';
import { AssistantButton } from '../assistant';
import { BusinessMarkers, SharingBanner } from '../businesses';
import { HazardPins, NoHazardsNote, ReportButton } from '../hazards';
import { useNoticeToasts } from '../inbox';
import { closeMapSheet, HomeMap, RecentreButton, useMapSheet } from '../map';
import { Speedometer, TurnMarker, useDrivePanels, VoiceModeButton } from '../navigation';
import { DriveByCard, ItemPins } from '../market';
import { ForegroundOnlyNotice, LocationBanner } from '../permissions';
import { RouteLines, useRouteToPoint } from '../routes';
import { Dock } from './Dock';
import { HomeLayout } from './HomeLayout';
import { LayerChips } from './LayerChips';
import { SearchPill } from './SearchPill';
import { StatusBanners } from './StatusBanners';

/** Android's Back closes an open sheet before it leaves the app. */
function useBackCloses(close: (() => void) | null) {
  useFocusEffect(
    useCallback(() => {
      if (!close || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }, [close]),
  );
}

/** Each feature puts its own components into the slots, and each decides when it shows. */
export function HomeScreen() {
  useNoticeToasts();
  const sheet = useMapSheet();
  const { mode, top, bottom, closeBottom } = useDrivePanels();
  const routeToPoint = useRouteToPoint();
  const hasControls = mode !== 'choosing';
  useBackCloses(sheet ? closeMapSheet : closeBottom);
  useLayoutEffect(shieldLastTap, [sheet, bottom?.type]);
  return (
    <HomeLayout
      map={
        <HomeMap onLongPress={mode === 'navigating' ? undefined : routeToPoint}>
          <RouteLines />
          <ItemPins />
          <BusinessMarkers />
          <TurnMarker />
          <HazardPins />
        </HomeMap>
      }
      top={
        mode === 'browsing' ? (
          <>
            <SearchPill />
            {!sheet && <LayerChips />}
          </>
        ) : (
          top
        )
      }
      banners={
        <>
          <AlertBanner />
          <LocationBanner />
          <ForegroundOnlyNotice />
          {/* A sheet needs their room on a small screen. */}
          {!sheet && (
            <>
              <StatusBanners />
              {mode === 'browsing' && <SharingBanner />}
              {mode === 'browsing' && <NoHazardsNote />}
              <DriveByCard />
            </>
          )}
        </>
      }
      left={
        hasControls && (
          <>
            <Speedometer />
            {mode === 'navigating' ? <VoiceModeButton /> : <AlertsSwitch />}
          </>
        )
      }
      middle={<RecentreButton />}
      right={hasControls && <AssistantButton isWake={mode === 'navigating'} />}
      corner={hasControls && <ReportButton />}
      bottom={bottom ?? <Dock />}
      isBottomTall={mode === 'choosing'}
      sheet={sheet}
    />
  );
}
