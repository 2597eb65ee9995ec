import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';

import { Icon, ListGroup, ListRow, ScrollScreen } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { colors } from '@/constants/theme';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  url: string;
}

function LinkRow({ url, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-in-new" size={18} color={colors.textSecondary} />}
      onPress={() => void openBrowserAsync(url)}
      {...rowProps}
    />
  );
}

export function CreditsScreen(): ReactElement {
  return (
    <ScrollScreen>
      <ListGroup title="Roads" footer="Each incident names its spotter or agency.">
        <ListRow icon="map" title="Map and traffic" subtitle="Google Maps" />
        <ListRow icon="account-group" title="Community reports" subtitle="Ambermile spotters" />
        <ListRow icon="traffic-cone" title="Closures and roadworks" subtitle="Open data from road agencies" />
      </ListGroup>
      <ListGroup title="Weather" footer="Ratings are Ambermile's own reading of this data, not an official forecast.">
        <ListRow icon="weather-partly-cloudy" title="Forecasts" subtitle="NOAA's GFS and HRRR models" />
        <ListRow icon="thermometer" title="Current readings" subtitle="Airport weather stations (METAR)" />
        <ListRow icon="radar" title="Radar" subtitle="NOAA's Multi-Radar Multi-Sensor system" />
        <ListRow icon="bell-alert" title="Alerts" subtitle="US National Weather Service" />
      </ListGroup>
      <ListGroup title="Places">
        <LinkRow
          icon="city-variant-outline"
          title="Place names"
          subtitle="GeoNames, CC BY 4.0"
          url="https://www.geonames.org"
        />
        <LinkRow
          icon="vector-polygon"
          title="US outline"
          subtitle="© OpenStreetMap contributors, ODbL"
          url="https://www.openstreetmap.org/copyright"
        />
        <LinkRow
          icon="texture-box"
          title="County boundaries"
          subtitle="US Census Bureau"
          url="https://www.census.gov"
        />
      </ListGroup>
      <ListGroup title="Type and icons">
        <ListRow icon="format-font" title="Inter" subtitle="The Inter Project Authors, SIL OFL 1.1" />
        <ListRow icon="shape-outline" title="Material Design Icons" subtitle="Pictogrammers, Apache 2.0" />
      </ListGroup>
    </ScrollScreen>
  );
}
