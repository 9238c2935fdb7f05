import { DAY_KINDS, type Totals } from '@rollbook/core/attendance/month-sheet/sheet';
import { BLANK_CODES, kindCode, kindName } from '@rollbook/core/attendance/month-sheet/text';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Pill } from '@/components/ui/Pill';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/text-scale';
import { useFormats, useLanguage, useT } from '@/src/locales/language';
import { KIND_TONES } from './kind-tones';

export function TotalTiles({ totals }: { totals: Totals }) {
  const t = useT('monthSheet');
  const words = useT('attendanceWords');
  const formats = useFormats();
  const scale = useTextScale();
  const tiles = [
    { value: totals.present, label: t('daysPresent') },
    { value: totals.absent, label: t('daysAbsent') },
    { value: formats.rate(totals.rate), label: words('rate'), navy: true },
  ];
  return (
    <Row wrap>
      {tiles.map((tile) => (
        <View key={tile.label} style={[styles.tile, { flexBasis: (tile.navy ? 112 : 78) * scale }]}>
          <StatTile {...tile} />
        </View>
      ))}
    </Row>
  );
}

/** The totals by reason, which are also the key to the cells' letters. */
export function TotalsByKind({ totals }: { totals: Totals }) {
  const t = useT('monthSheet');
  const words = useT('attendanceWords');
  const language = useLanguage();
  return (
    <>
      <Row wrap gap="xs">
        {DAY_KINDS.map((kind) => (
          <Pill
            key={kind}
            tone={KIND_TONES[kind]}
            label={`${kindCode(kind, language)} · ${kindName(kind, language)}: ${totals[kind]}`}
          />
        ))}
        <Pill label={`${BLANK_CODES.notBooked} ${t('notBooked')}`} />
        <Pill label={words('closed')} />
      </Row>
      <Text variant="small">{t('howCounted')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', flexGrow: 1, minWidth: 0, alignSelf: 'stretch' },
});
