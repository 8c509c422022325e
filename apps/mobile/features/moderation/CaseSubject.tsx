import type { ModerationCase } from '@driver-alert/contract';
import { BUSINESS_KINDS, formatPrice, HAZARD_KINDS } from '@driver-alert/core';
import IconMap from '@tabler/icons-react-native/IconMap';
import IconTag from '@tabler/icons-react-native/IconTag';
import { useState, type ReactNode } from 'react';
import { useDevice, useEndpoint } from '../../runtime';
import { Avatar, Column, IconButton, IconDisc, Row, SymbolDisc, Text, Touchable } from '../../ui';
import { MapPreview } from '../map';
import { Thumbnail, viewPhotos } from '../photos';

interface SubjectProps {
  leading: ReactNode;
  trailing?: ReactNode;
  title: string;
  detail: string;
  text?: string;
  photoUrls?: string[];
}

function Subject({ leading, trailing, title, detail, text, photoUrls = [] }: SubjectProps) {
  return (
    <>
      <Row gap="md">
        {leading}
        <Column grow>
          <Text variant="headline" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        </Column>
        {trailing}
      </Row>
      {photoUrls.length > 0 && (
        <Row gap="sm" wrap>
          {photoUrls.map((url, index) => (
            <Touchable
              key={url}
              aria-label={`Photo ${index + 1}`}
              onPress={() => viewPhotos(photoUrls, index)}
            >
              <Thumbnail url={url} size={92} />
            </Touchable>
          ))}
        </Row>
      )}
      {!!text && <Text variant="detail">{text}</Text>}
    </>
  );
}

/** The map opens on request: a queue of them would use up the phone's graphics contexts. */
function ReportSubject({ hazard }: { hazard: NonNullable<ModerationCase['hazard']> }) {
  const { lat, lng, type, confirmCount, goneCount } = hazard;
  const place = useEndpoint('describePoint', { query: { lat, lng } }, { staleTime: 'static' }).data
    ?.place;
  const [isMapShown, setIsMapShown] = useState(false);
  return (
    <>
      <Subject
        leading={<SymbolDisc symbol={HAZARD_KINDS[type]} />}
        trailing={
          <IconButton
            label={isMapShown ? 'Hide the map' : 'Show on the map'}
            icon={IconMap}
            kind="secondary"
            onPress={() => setIsMapShown(!isMapShown)}
          />
        }
        title={HAZARD_KINDS[type].label}
        detail={`Report · ${confirmCount} confirmed · ${goneCount} gone`}
        text={place ? `Near ${place.name}` : undefined}
      />
      {isMapShown && <MapPreview label="Where it was reported" point={hazard} />}
    </>
  );
}

/** The flagged thing itself. */
export function CaseSubject({
  subject: { targetType, hazard, item, business, owner },
}: {
  subject: ModerationCase;
}) {
  const { locale } = useDevice();
  if (hazard) return <ReportSubject hazard={hazard} />;
  if (item) {
    return (
      <Subject
        leading={<IconDisc icon={IconTag} />}
        title={item.title}
        detail={`Item · ${formatPrice(item.priceCents, item.currency, locale)}`}
        text={item.description}
        photoUrls={item.photoUrls}
      />
    );
  }
  if (business) {
    const kind = BUSINESS_KINDS[business.category];
    return (
      <Subject
        leading={<SymbolDisc symbol={kind} />}
        title={business.name}
        detail={kind.label}
        text={business.address}
        photoUrls={business.photoUrl === null ? [] : [business.photoUrl]}
      />
    );
  }
  if (targetType === 'user' && owner)
    return (
      <Subject
        leading={<Avatar name={owner.displayName} />}
        title={owner.displayName}
        detail="User"
      />
    );
  return <Text color="muted">This {targetType} has been deleted.</Text>;
}
