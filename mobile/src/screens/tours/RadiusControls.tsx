import { mdiChevronDown, mdiRadiusOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { useFormatter } from '../../hooks/useFormatter';
import { useRadiusOptions } from './useRadiusOptions';

/** Shows and changes the radius while "Near me" is on. */
export function RadiusChip() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { options, radiusM, setRadius } = useRadiusOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (radiusM === undefined) return null;
  // After a change of units, the radius is none of the options.
  const distance =
    options.find(({ value }) => value === radiusM)?.distance ?? formatDistance(radiusM);
  return (
    <>
      <Chip
        icon={mdiRadiusOutline}
        label={distance}
        accessibilityLabel={t('tours.filters.within', { distance })}
        trailingIcon={mdiChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('tours.filters.nearMe')}
          options={options}
          value={radiusM}
          onChange={setRadius}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Offers the next radius, if "Near me" is on and has a wider one. */
export function WidenRadiusButton() {
  const { t } = useTranslation();
  const { options, radiusM = Infinity, setRadius } = useRadiusOptions();
  const widerOption = options.find(({ value }) => value > radiusM);
  if (!widerOption) return null;
  return (
    <Button
      variant="secondary"
      label={t('tours.list.widen', { distance: widerOption.distance })}
      onPress={() => setRadius(widerOption.value)}
    />
  );
}
