import { formatCoordinate, parseCoordinate } from '@forcella/core/geometry/coordinateText';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { PoiInput } from '../../stores/pois/poiStore';

/** The editor's values and errors. Leaving the screen with unsaved changes asks first. */
export function usePoiForm(poi: PoiInput) {
  const { t } = useTranslation();
  const { pois } = useStores();
  const confirmDiscard = useDiscardConfirmation();
  const navigation = useNavigation();
  const { id, name, category, note, lat, lon } = poi;
  const initialValues = { name, category, note, coordinateText: formatCoordinate(poi) };
  const [values, setValues] = useState(initialValues);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const isClosingRef = useRef(false);

  const nameError = values.name.trim() === '' ? t('common.nameRequired') : undefined;
  // The text is rounded, so an untouched one must not move the POI.
  const coordinate =
    values.coordinateText === initialValues.coordinateText
      ? { lat, lon }
      : parseCoordinate(values.coordinateText);

  function closeEditor(): void {
    isClosingRef.current = true;
    navigation.goBack();
  }

  async function confirmLeaving(): Promise<boolean> {
    return isClosingRef.current || confirmDiscard();
  }

  usePreventRemove(JSON.stringify(values) !== JSON.stringify(initialValues), ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  const save = useAsyncAction(async () => {
    if (nameError || !coordinate) {
      setFailedSubmitCount(failedSubmitCount + 1);
      return;
    }
    await pois.savePoi({ id, ...values, ...coordinate });
    closeEditor();
  });

  return {
    values,
    coordinate,
    /** How often Save was pressed with an invalid value. */
    failedSubmitCount,
    nameError: failedSubmitCount > 0 ? nameError : undefined,
    coordinateError:
      failedSubmitCount > 0 && !coordinate ? t('routes.poi.invalidCoordinates') : undefined,
    updateValues: (changes: Partial<typeof values>) =>
      setValues((previous) => ({ ...previous, ...changes })),
    save,
    closeEditor,
  };
}
