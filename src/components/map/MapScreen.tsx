import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useRadar } from '@/lib/queries/radar';
import { useRoadConditions } from '@/lib/queries/roadConditions';
import { useViewportIncidents } from '@/lib/queries/viewportIncidents';
import { useDestinationStore } from '@/lib/stores/destination';
import { useLayer } from '@/lib/stores/layers';
import { useMapPanelStore } from '@/lib/stores/mapPanel';
import { useViewportStore } from '@/lib/stores/viewport';

import { ACTION_ROW_HEIGHT, BottomControls } from './controls/BottomControls';
import { StatusBarScrim } from './controls/StatusBarScrim';
import { TOP_CONTROLS_HEIGHT, TopControls } from './controls/TopControls';
import { LayeredMap } from './LayeredMap';
import { LayerPanel } from './layers/LayerPanel';
import { MapSheets } from './MapSheets';
import { useMapLoad } from './useMapLoad';

/** The height that must be free between the status bar and a sheet for each group of controls to show. */
const MIN_HEIGHT_FOR_TOP_CONTROLS = TOP_CONTROLS_HEIGHT + 110;
const MIN_HEIGHT_FOR_BOTTOM_CONTROLS = 400;

export function MapScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [screenHeight, setScreenHeight] = useState(useWindowDimensions().height);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [layerPanelHeight, setLayerPanelHeight] = useState(0);
  const mapLoad = useMapLoad();

  const viewport = useViewportStore((state) => state.viewport);
  const bbox = viewport?.bbox ?? null;
  const incidents = useViewportIncidents(useLayer('incidents').isOn ? bbox : null);
  const radar = useRadar(useLayer('radar').isOn ? bbox : null);
  const roadConditions = useRoadConditions(useLayer('roadConditions').isOn ? viewport : null);

  const panelKind = useMapPanelStore((state) => state.panel?.kind);
  const isRouteViewOpen = useDestinationStore((state) => state.isRouteViewOpen);
  const freeHeight = screenHeight - insets.top - sheetHeight;
  const isDetailOpen = isRouteViewOpen || panelKind === 'incident' || panelKind === 'list';
  const showsTopControls = !isDetailOpen && freeHeight >= MIN_HEIGHT_FOR_TOP_CONTROLS;
  const showsBottomControls = panelKind === undefined && freeHeight >= MIN_HEIGHT_FOR_BOTTOM_CONTROLS;
  // The padding also keeps the map provider's logo clear of the controls.
  const padding = {
    top: insets.top + (showsTopControls ? TOP_CONTROLS_HEIGHT : 0),
    bottom: sheetHeight + (showsBottomControls || sheetHeight === 0 ? ACTION_ROW_HEIGHT + layerPanelHeight : 0),
  };

  return (
    // A hidden screen is laid out at height 0.
    <View style={styles.screen} onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height || screenHeight)}>
      {/* The map stays mounted under the Retry screen, so that a late load recovers by itself. */}
      <View aria-hidden={mapLoad.hasFailed} style={styles.screen}>
        <LayeredMap
          key={mapLoad.attempt}
          incidents={incidents.incidents}
          radarFrames={radar.frames}
          roadCells={roadConditions.cells}
          padding={padding}
          onLoad={mapLoad.markLoaded}
        />
        <StatusBarScrim />
        {showsTopControls && <TopControls incidents={incidents} />}
        {showsBottomControls && (
          <BottomControls bottom={sheetHeight}>
            <LayerPanel radar={radar} roadConditions={roadConditions} onHeightChange={setLayerPanelHeight} />
          </BottomControls>
        )}
        <MapSheets viewportIncidents={incidents.incidents} onHeightChange={setSheetHeight} />
      </View>
      {mapLoad.hasFailed && (
        <EmptyState
          icon="map-marker-off-outline"
          title="Couldn't load the map"
          message="Check your connection and try again. The other tabs still work."
          action={{ label: 'Retry', onPress: mapLoad.retry }}
          style={styles.failure}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  failure: { position: 'absolute', inset: 0, backgroundColor: colors.background },
});
