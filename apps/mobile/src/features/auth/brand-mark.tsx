import { Image, StyleSheet } from 'react-native';
import mark from '../../../assets/mark.png';

export function BrandMark() {
  return <Image aria-hidden source={mark} style={styles.mark} />;
}

const styles = StyleSheet.create({ mark: { width: 80, height: 80, marginBottom: 8, borderRadius: 18 } });
