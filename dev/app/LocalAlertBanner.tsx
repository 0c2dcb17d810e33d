import { useEffect } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import type { LocalPushClient } from './LocalPushClient';

const DISPLAY_MS = 8000;

/** Shows how a phone would have presented the last push. */
export function LocalAlertBanner({ push }: { push: LocalPushClient }) {
  const { alert } = useStore(push.store);
  useEffect(() => {
    const timer = setTimeout(() => void push.dismissAlerts(), DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [push, alert]);

  if (!alert) return null;
  return (
    <Pressable
      role="button"
      style={styles.banner}
      onPress={() => {
        void push.dismissAlerts();
        alert.openAlert();
      }}
    >
      <Text style={styles.level}>
        {alert.isLoud ? 'Loud push: sound and banner' : 'Silent push: listed only'}
      </Text>
      <Text style={styles.text} numberOfLines={2}>{`${alert.title} · ${alert.body}`}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    bottom: 130,
    alignSelf: 'center',
    width: 300,
    gap: 4,
    padding: 12,
    borderRadius: 12,
    backgroundColor: '#263238',
  },
  level: { color: '#FFCA55', fontSize: 12, fontWeight: '700' },
  text: { color: '#FFFFFF' },
});
