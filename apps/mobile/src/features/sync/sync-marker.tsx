import type { SyncMark } from '@expat/client';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { FailureNotice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export function SyncMarker({ sync }: { sync: SyncMark }) {
  if (sync.status === 'synced') return null;
  const isRefused = sync.status === 'refused';
  const tone = isRefused ? 'danger' : 'accent';
  return (
    <View style={styles.marker}>
      <Icon name={isRefused ? 'alert' : 'pending'} size={14} tone={tone} />
      <Text variant="caption" tone={tone}>
        {isRefused ? 'Not synced' : 'Pending'}
      </Text>
    </View>
  );
}

/** For the top of a record's editor. */
export function RefusalNotice({ sync }: { sync: SyncMark | undefined }) {
  return <FailureNotice message={sync?.status === 'refused' ? `Not synced. ${sync.reason}` : undefined} />;
}

const styles = StyleSheet.create({ marker: { flexDirection: 'row', alignItems: 'center', gap: space.xs } });
