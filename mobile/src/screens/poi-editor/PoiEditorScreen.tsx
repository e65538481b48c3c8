import { MAX_WAYPOINT_NOTE_LENGTH } from '@forcella/core/gpx/gpxModel';
import { POI_BADGES } from '@forcella/core/map-style/symbols/overlayImages';
import { POI_CATEGORIES, type Poi, type PoiCategory } from '@forcella/core/model/poi';
import { MAX_NAME_LENGTH } from '@forcella/core/model/route';
import { mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { RadioField } from '../../components/RadioField';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useStores } from '../../context/AppContext';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import type { PoiInput } from '../../stores/pois/poiStore';
import type { StackParams, StackRouteProps } from '../screenParams';
import { PoiMap } from './PoiMap';
import { usePoiForm } from './usePoiForm';

const MAX_COORDINATE_TEXT_LENGTH = 80;

function getEditedPoi(params: StackParams['PoiEditor'], pois: readonly Poi[]): Poi | PoiInput {
  if ('coordinate' in params) {
    const { coordinate, name = '', category = 'other' } = params;
    return { ...coordinate, name, category, note: '' };
  }
  const poi = pois.find(({ id }) => id === params.poiId);
  if (!poi) throw new RangeError(`poiId must name a stored POI, received ${params.poiId}`);
  return poi;
}

export function PoiEditorScreen({ route: { params } }: StackRouteProps<'PoiEditor'>) {
  const { t } = useTranslation();
  const { pois } = useStores();
  const [poi] = useState(() => getEditedPoi(params, pois.getState().pois));
  const { values, updateValues, save, ...form } = usePoiForm(poi);
  const deletion = useConfirmedDeletion(form.closeEditor);
  const isStored = 'createdAtMs' in poi;
  const { lat, lon } = form.coordinate ?? poi;

  return (
    <StackScreen
      title={t(isStored ? 'routes.poi.editTitle' : 'routes.poi.newTitle')}
      actions={
        isStored && (
          <IconButton
            icon={mdiTrashCanOutline}
            color="danger"
            label={t('common.delete')}
            onPress={() => deletion.runAction(poi)}
          />
        )
      }
      footer={
        <Button label={t('common.save')} isLoading={save.isRunning} onPress={save.runAction} />
      }
    >
      {/* A new key scrolls to the top, where the fields with errors are. */}
      <ScrollContent key={form.failedSubmitCount}>
        <TextField
          label={t('common.name')}
          value={values.name}
          onChangeText={(name) => updateValues({ name })}
          maxLength={MAX_NAME_LENGTH}
          error={form.nameError}
        />
        <TextField
          label={t('routes.poi.coordinates')}
          value={values.coordinateText}
          onChangeText={(coordinateText) => updateValues({ coordinateText })}
          maxLength={MAX_COORDINATE_TEXT_LENGTH}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          error={form.coordinateError}
        />
        <PoiMap lat={lat} lon={lon} category={values.category} />
        <CategoryPicker
          value={values.category}
          onChange={(category) => updateValues({ category })}
        />
        <TextField
          multiline
          label={t('routes.poi.note')}
          value={values.note}
          onChangeText={(note) => updateValues({ note })}
          maxLength={MAX_WAYPOINT_NOTE_LENGTH}
        />
      </ScrollContent>
    </StackScreen>
  );
}

interface CategoryPickerProps {
  value: PoiCategory;
  onChange: (category: PoiCategory) => void;
}

function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();
  return (
    <RadioField label={t('routes.poi.categoryLabel')}>
      <ChipGroup>
        {POI_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            icon={POI_BADGES[category].path}
            label={t(`routes.poi.category.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
    </RadioField>
  );
}
