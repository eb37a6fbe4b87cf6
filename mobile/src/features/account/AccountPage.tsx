// The centred, scrolling column of every screen that precedes a ready session.
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { layout } from '@/theme';
import { Column, KEYBOARD_SCROLL_PROPS, Surface, useTheme } from '@/ui';

export function AccountPage({ children }: PropsWithChildren): ReactElement {
  const { isDark } = useTheme();
  return (
    <Surface name="page" style={styles.fill}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView {...KEYBOARD_SCROLL_PROPS} contentContainerStyle={styles.content}>
            <Column style={styles.column}>{children}</Column>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: layout.gutter },
  column: { width: '100%', maxWidth: layout.confirmMaxWidth },
});
