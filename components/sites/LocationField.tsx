import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useServices } from '@/contexts/ServicesContext';
import type { LocationResult } from '@/services/device/types';
import type { Coordinates } from '@/types/records';
import { formatCoordinates } from '@/utils/formatText';

type LocationFieldProps = { value: Coordinates | null; onChange: (value: Coordinates | null) => void };

export function LocationField({ value, onChange }: LocationFieldProps) {
  const { t } = useTranslation();
  const { location } = useServices();
  const [lastStatus, setLastStatus] = useState<LocationResult['status'] | null>(null);

  async function requestPosition() {
    const result = await location.requestPosition();
    setLastStatus(result.status);
    if (result.status === 'found') onChange(result.coordinates);
  }

  return (
    <Field label={t('sites.editor.coordinates')} labelDetail={t('common.optional')}>
      {value ? (
        <ListGroup>
          <ListRow
            icon="navigate"
            title={formatCoordinates(value.lat, value.lng)}
            action={
              <IconButton
                icon="trash-outline"
                label={t('sites.editor.removeCoordinates')}
                color="textSecondary"
                onPress={() => onChange(null)}
              />
            }
          />
        </ListGroup>
      ) : (
        <Button
          variant="outline"
          icon="locate-outline"
          label={t('sites.editor.useLocation')}
          onPress={requestPosition}
        />
      )}
      {lastStatus === 'denied' && <PermissionNotice permission="location" />}
      {lastStatus === 'unavailable' && (
        <Notice tone="yellow" icon="location-outline" message={t('sites.editor.locationUnavailable')} />
      )}
    </Field>
  );
}
