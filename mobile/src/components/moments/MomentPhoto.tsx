import { useTranslation } from 'react-i18next';
import { Image, type ImageProps } from 'react-native';
import { useServices } from '../../context/AppContext';

export function MomentPhoto({
  fileName,
  ...imageProps
}: { fileName: string } & Pick<ImageProps, 'style' | 'resizeMode'>) {
  const { t } = useTranslation();
  const uri = useServices().photos.getPhotoUri(fileName);
  return <Image aria-label={t('recording.moment.photo')} source={{ uri }} {...imageProps} />;
}
