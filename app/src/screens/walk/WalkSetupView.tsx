import { type Destination, MAX_WALK_DURATION_MIN } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { FontScaleLimit } from '../../components/layout/FontScaleLimit';
import { MapSheetScreen } from '../../components/layout/MapSheetScreen';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { LiveMap } from '../../components/map/LiveMap';
import { DestinationPrompt } from '../../components/walk/DestinationPrompt';
import { DraftSummary } from '../../components/walk/DraftSummary';
import {
  SEARCH_FIELD_INSET,
  SearchField,
} from '../../components/walk/SearchField';
import { SearchResults } from '../../components/walk/SearchResults';
import {
  getDestinationMarkers,
  getOwnMarkers,
} from '../../components/walk/walkMarkers';
import { useCommand } from '../../hooks/useCommand';
import { useWalkDraft } from '../../hooks/useWalkDraft';
import { formatFailure } from '../../i18n/formatFailure';
import { startWalk } from '../../services/walk/walkCommands';

/** Copenhagen. It centers the map and the search until there is a fix. */
const DEFAULT_CENTER = { lat: 55.6761, lng: 12.5683 };

export function WalkSetupView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useWalkDraft();
  const { id, origin, destination, route, durationMin, graceMin } = draft;
  const [searchText, setSearchText] = useState('');
  const { runCommand, isPending, failure } = useCommand();
  const markers = [
    ...getDestinationMarkers(destination),
    ...getOwnMarkers(origin),
  ];

  useEffect(() => {
    if (failure?.code === 'subscription_expired') {
      navigation.navigate('Paywall');
    }
  }, [failure, navigation]);

  function changeSearchText(text: string): void {
    draft.setDestination(null);
    setSearchText(text);
  }

  function selectDestination(selection: Destination): void {
    Keyboard.dismiss();
    draft.setDestination(selection);
    setSearchText('');
  }

  function submitDraft(selection: Destination): void {
    runCommand(
      startWalk({
        id,
        destination: selection,
        path: route?.path ?? [],
        isPathEstimated: route?.estimated ?? true,
        durationMin,
        graceMin,
      }),
    );
  }

  return (
    <View style={styles.fill}>
      <FontScaleLimit region="pinned">
        <TitleBar title={t('walk.setup.title')} />
      </FontScaleLimit>
      <View style={styles.fill}>
        <SearchField
          text={
            destination ? (destination.label ?? t('walk.mapPin')) : searchText
          }
          onChangeText={changeSearchText}
          onClear={() => changeSearchText('')}
        />
        {searchText.trim() ? (
          <Screen header={<View style={styles.searchFieldSpacer} />}>
            <SearchResults
              text={searchText}
              near={origin ?? DEFAULT_CENTER}
              showsDistances={origin !== null}
              onSelect={selectDestination}
            />
          </Screen>
        ) : (
          <MapSheetScreen
            mapTopInset={SEARCH_FIELD_INSET}
            map={
              <LiveMap
                markers={markers}
                lines={
                  route && [
                    {
                      id: 'route',
                      path: route.path,
                      isDotted: route.estimated,
                    },
                  ]
                }
                focusPoints={
                  markers.length === 0 ? [DEFAULT_CENTER] : undefined
                }
                focusKey={`${destination?.lat},${destination?.lng}`}
                topInset={SEARCH_FIELD_INSET}
                onPress={({ lat, lng }) =>
                  selectDestination({ lat, lng, label: null })
                }
              />
            }
            footer={
              destination && (
                <>
                  {failure && failure.code !== 'subscription_expired' && (
                    <Callout
                      announced
                      title={t('walk.setup.notStarted')}
                      message={formatFailure(t, failure)}
                    />
                  )}
                  <Button
                    label={t('walk.setup.start')}
                    disabled={
                      draft.isRouteLoading ||
                      durationMin > MAX_WALK_DURATION_MIN
                    }
                    busy={isPending}
                    onPress={() => submitDraft(destination)}
                  />
                </>
              )
            }
          >
            {destination ? (
              <DraftSummary draft={draft} destination={destination} />
            ) : (
              <DestinationPrompt onSelect={selectDestination} />
            )}
          </MapSheetScreen>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchFieldSpacer: { height: SEARCH_FIELD_INSET },
});
