import { mdiArrowDownBold } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { MapIllustration } from '../../components/MapIllustration';
import type { ProFeature } from '../../stores/entitlement/entitlementStore';
import { MAP_COLORS, RADIUS } from '../../styles/theme';

const SIZE_DP = 64;

const PICTURES: Record<ProFeature, ReactElement> = {
  offline: (
    <MapIllustration height={SIZE_DP} pathColor={MAP_COLORS.route}>
      <Circle cx={101} cy={61} r={14} fill="#008B8B" stroke="white" strokeWidth={2} />
      <Path d={mdiArrowDownBold} transform="translate(91.4 51.6) scale(0.8)" fill="white" />
    </MapIllustration>
  ),
  terrain3d: (
    <Svg width={SIZE_DP} height={SIZE_DP} viewBox="0 0 64 64">
      <Rect width={64} height={64} fill="#CDE9F8" />
      <Path d="M0 44 28 10l16 20 7-6 13 16v24H0Z" fill="#C4BDB0" />
      <Path d="m28 10 16 20 7-6 13 16v24H38l-8-30Z" fill="#8B8B8F" />
      <Path d="m28 10 8 10-5-1-3 5-3-5-5 1Z" fill="white" />
      <Path d="M0 50q18-10 34-2t30-2v18H0Z" fill="#8DBF72" />
      <Path
        d="m8 65 22-12-16-7 13-7-7-6 8-8"
        fill="none"
        stroke={MAP_COLORS.route}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  ),
  shadow: (
    <MapIllustration height={SIZE_DP} pathColor="#F59E0B">
      <Path d="M94 26 78 20 40 34v46h62l-8-16 10-20Z" fill="#16204A" fillOpacity={0.5} />
      <Circle cx={108} cy={11} r={14} fill="#FFC94D" fillOpacity={0.4} />
      <Circle cx={108} cy={11} r={8} fill="#FFB020" />
    </MapIllustration>
  ),
  slope: (
    <MapIllustration
      height={SIZE_DP}
      pathColor="#33302B"
      ringColors={['#B57BD6', '#EE6A5F', '#F7A552', '#F6E36B']}
    />
  ),
  premiumMaps: (
    <MapIllustration
      height={SIZE_DP}
      pathColor="#D7301F"
      ringColors={['#FFFFFF', '#E4E0DA', '#D3CCC0']}
    >
      <Path d="M60 0v80M100 0v80M40 20h80M40 60h80" stroke="#2B6CB0" strokeWidth={0.6} />
    </MapIllustration>
  ),
};

export function BenefitPicture({ feature }: { feature: ProFeature }) {
  return (
    <View aria-hidden style={styles.picture}>
      {PICTURES[feature]}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: SIZE_DP, height: SIZE_DP, borderRadius: RADIUS.input, overflow: 'hidden' },
});
