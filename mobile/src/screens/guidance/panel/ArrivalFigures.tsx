import { StyleSheet, View } from 'react-native';
import { AltitudeButton } from '../../../components/AltitudeButton';
import { RecordedFigures } from '../../../components/RecordedFigures';
import { Row } from '../../../components/Row';

export function ArrivalFigures() {
  return (
    <Row isWrapping>
      <View style={styles.figures}>
        <RecordedFigures />
      </View>
      <AltitudeButton />
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { flexGrow: 1, flexBasis: 220 } });
