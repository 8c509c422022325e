import IconExternalLink from '@tabler/icons-react-native/IconExternalLink';
import { Linking } from 'react-native';
import { Icon, ListRow, Section } from '../../ui';
import { OPENSTREETMAP_URL } from '../map';

const CREDITS = [
  {
    title: '© OpenStreetMap contributors',
    detail: 'Map, routes and places · ODbL',
    url: OPENSTREETMAP_URL,
  },
  { title: 'GeoNames', detail: 'US postal codes · CC BY 4.0', url: 'https://www.geonames.org' },
  { title: 'MET Norway', detail: 'Weather · CC BY 4.0', url: 'https://api.met.no/doc/License' },
];

export function CreditsSection() {
  return (
    <Section title="Data from">
      {CREDITS.map(({ url, ...words }) => (
        <ListRow
          key={url}
          {...words}
          trailing={<Icon icon={IconExternalLink} size={20} color="outline" />}
          onPress={() => void Linking.openURL(url)}
        />
      ))}
    </Section>
  );
}
