import blank from '@iconify-icons/mdi/checkbox-blank-outline';
import marked from '@iconify-icons/mdi/checkbox-marked';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/src/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, detail, value, onChange, disabled }: Props) {
  return (
    <Touch selected={value} disabled={disabled} onPress={() => onChange(!value)} style={styles.line}>
      <Icon icon={value ? marked : blank} size={28} />
      <View style={styles.texts}>
        <Text variant="row">{label}</Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touch, flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.sm },
  texts: { flexShrink: 1, paddingVertical: 3 },
});
