import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/ui/group';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

interface Props {
  title: string;
  /** What the picture shows, in words. */
  sentence: string;
  picture?: ReactNode;
  footer?: string;
  /** Rows beneath. */
  children?: ReactNode;
}

export function InsightCard({ title, sentence, picture, footer, children }: Props) {
  return (
    <Group title={title} footer={footer}>
      <View style={styles.top}>
        <Text variant="detail">{sentence}</Text>
        {picture}
      </View>
      {children}
    </Group>
  );
}

const styles = StyleSheet.create({ top: { gap: 12, padding: space.md } });
