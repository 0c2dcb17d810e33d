import { Image, StyleSheet } from 'react-native';
import logoImage from '../../../assets/logo.png';
import { Row } from './layout';
import { ThemedText } from './ThemedText';

export function Logo({ size }: { size: number }) {
  return <Image aria-hidden source={logoImage} style={{ width: size, height: size }} />;
}

export function Wordmark() {
  return (
    <Row gap={6}>
      <Logo size={24} />
      <ThemedText role="heading" style={styles.name}>
        Tag
        <ThemedText color="accent" style={styles.name}>
          ora
        </ThemedText>
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 20, lineHeight: 28, fontWeight: '800', letterSpacing: -0.6 },
});
